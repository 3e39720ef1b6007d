import type {ByteSource} from '../../../models/bytes';
import {markLongIntegers} from '../../attributes/exactNumbers';
import {openText} from '../../text/decodeText';
import {assertFeatureSize} from '../../../utils/limits';
import {createEndFinder} from './valueEnd';
import {listOf, parseJson, parseWithNonFinite, recordOf} from './values';

export interface JsonCursor {
  /** The next character that is not space; empty at the end of the file. */
  peek(): Promise<string>;
  value(): Promise<unknown>;
  /** Walks an object; `onMember` must consume each member's value. */
  members(onMember: (key: string) => Promise<void>): Promise<void>;
  /** Walks an array, several items at a time. */
  items(onItems: (items: unknown[]) => void | Promise<void>): Promise<void>;
}

const LONG_INTEGER = /(^|[^.\d])\d{16}/;
const CUT_SHORT = 'The JSON ends too soon: the file is incomplete.';

const holdsLongInteger = (value: unknown): boolean =>
  typeof value === 'object' && value !== null
    ? Object.values(value).some(holdsLongInteger)
    : typeof value === 'number' && Math.abs(value) > Number.MAX_SAFE_INTEGER;

/** Looking at the attributes is far quicker than searching the text for long ids. */
const parseItems = (list: string): unknown[] => {
  const items = listOf(parseWithNonFinite(list));
  const isRounded = items
    .map(recordOf)
    .some(
      ({id, properties}) =>
        holdsLongInteger(id) || holdsLongInteger(properties),
    );
  return isRounded ? listOf(parseWithNonFinite(markLongIntegers(list))) : items;
};

/**
 * Items of a list mostly open alike, so the last such opening is likely the
 * start of one. The text before it parses only if that is so, which spares
 * scanning it.
 */
const guessWholeItems = (
  text: string,
): {items: unknown[]; length: number} | null => {
  const opening = /^\{\s*"\w+"\s*:\s*("Feature")?/.exec(text)?.[0];
  const length = opening ? text.lastIndexOf(',', text.lastIndexOf(opening)) : 0;
  try {
    return length > 0
      ? {
          items: parseItems(`[${text.slice(0, length)}]`),
          length,
        }
      : null;
  } catch {
    return null;
  }
};

/** Reads JSON a chunk at a time, and awaits `onChunk` before each. */
export const openJson = (
  file: ByteSource,
  onChunk: (progress: number) => Promise<void>,
): JsonCursor => {
  const reader = openText(file);
  let text = '';
  let at = 0;
  let guessed = false;

  const nextChunk = async (): Promise<boolean> => {
    await onChunk(reader.progress());
    const chunk = await reader.next();
    text = chunk ?? '';
    at = 0;
    guessed = false;
    return chunk !== null;
  };

  const peek = async (): Promise<string> => {
    do {
      for (; at < text.length; at++) {
        if (text[at] > ' ') {
          return text[at];
        }
      }
    } while (await nextChunk());
    return '';
  };

  const take = async (expected: string): Promise<void> => {
    const found = await peek();
    if (found !== expected) {
      const near = text.slice(at, at + 30).split('\n')[0];
      throw new Error(
        found
          ? `The JSON is damaged: "${expected}" is missing before “${near}”.`
          : CUT_SHORT,
      );
    }
    at++;
  };

  const value = async (): Promise<unknown> => {
    const findEnd = createEndFinder();
    let earlier = '';
    let end = findEnd(text, at);
    while (end < 0) {
      earlier += text.slice(at);
      assertFeatureSize(earlier.length);
      if (!(await nextChunk())) {
        throw new Error(CUT_SHORT);
      }
      end = findEnd(text, 0);
    }
    const source = earlier + text.slice(at, end);
    at = end;
    return parseJson(
      LONG_INTEGER.test(source) ? markLongIntegers(source) : source,
    );
  };

  const someItems = async (): Promise<unknown[]> => {
    const guess = guessed ? null : guessWholeItems(text.slice(at));
    guessed = true;
    at += guess?.length ?? 0;
    return guess?.items ?? [await value()];
  };

  const walk = async ([open, close]: string, step: () => Promise<void>) => {
    await take(open);
    while ((await peek()) !== close) {
      await step();
      if ((await peek()) !== close) {
        await take(',');
      }
    }
    at++;
  };

  return {
    peek,
    value,
    members: onMember =>
      walk('{}', async () => {
        const key = await value();
        if (typeof key !== 'string') {
          throw new Error('The JSON is damaged: a member has no name.');
        }
        await take(':');
        await onMember(key);
      }),
    items: onItems => walk('[]', async () => onItems(await someItems())),
  };
};
