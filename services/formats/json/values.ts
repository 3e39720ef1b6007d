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

export const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch (error) {
    // The engine's position counts from the start of a batch, not of the file.
    const cause = messageOf(error).replace(/( in JSON)? at position.*/s, '');
    throw new Error(`The JSON is damaged: ${cause}.`);
  }
};
