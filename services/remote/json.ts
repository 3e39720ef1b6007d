import {z} from 'zod';
import type {RequestContext} from '../../models/service';
import {markLongIntegers} from '../attributes/exactNumbers';
import {fetchText, unexpectedReply} from './request';

/** Servers leave a member out, or send null, where they have nothing to say. */
export const looseText = z.string().trim().catch('');

export const loose = <T extends z.ZodType>(shape: T) =>
  shape.optional().catch(undefined);

export const looseList = <T extends z.ZodType>(item: T) =>
  z
    .array(item)
    .nullish()
    .transform(items => items ?? []);

/** The shape's description names it in the error for any other reply. */
export const parseReply = <T>(text: string, shape: z.ZodType<T>): T => {
  try {
    return shape.parse(JSON.parse(text));
  } catch {
    throw unexpectedReply(shape.description ?? 'as expected');
  }
};

/** For a reply with attributes, whose long ids must keep their digits. */
export const parseFeatures: typeof parseReply = (text, shape) =>
  parseReply(/\d{16}/.test(text) ? markLongIntegers(text) : text, shape);

export const fetchJson = async <T>(
  url: string,
  shape: z.ZodType<T>,
  context: RequestContext,
): Promise<T> => parseReply(await fetchText(url, context), shape);
