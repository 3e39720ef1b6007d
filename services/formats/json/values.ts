import {messageOf} from '../../../utils/errors';

export type JsonObject = Record<string, unknown>;

export const isRecord = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const recordOf = (value: unknown): JsonObject =>
  isRecord(value) ? value : {};

export const listOf = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [];

/** Empty unless every item is a number. */
export const numbersOf = (value: unknown): number[] =>
  Array.isArray(value) && value.every(Number.isFinite) ? value : [];

export const stringOf = (value: unknown): string | undefined =>
  typeof value === 'string' && value !== '' ? value : undefined;

const STRING_OR_NON_FINITE = /("[^"\\]*(?:\\.[^"\\]*)*"?)|NaN|-?Infinity/g;

/** Python writes NaN and Infinity, which JSON lacks. They are read as null. */
export const parseWithNonFinite = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return JSON.parse(
      text.replace(STRING_OR_NON_FINITE, (_, string) => string ?? 'null'),
    );
  }
};

export const parseJson = (text: string): unknown => {
  try {
    return parseWithNonFinite(text);
  } catch (error) {
    // The engine's position counts from the start of a batch, not of the file.
    const cause = messageOf(error).replace(/( in JSON)? at position.*/s, '');
    throw new Error(`The JSON is damaged: ${cause}.`);
  }
};
