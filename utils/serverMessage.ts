import {DomUtils, parseDocument} from 'htmlparser2';
import {htmlToText} from './htmlToText';

const MAX_MESSAGE_LENGTH = 500;
/** How much of a reply is searched for a message. */
export const MAX_MESSAGE_REPLY_LENGTH = 64 * 1024;
// The name and version with which Apache, nginx and Tomcat end their pages.
const SIGNATURE = /<hr[^<>]*>\s*<(address|center|h3)>.*/is;

const jsonRefusal = (text: string): unknown[] => {
  try {
    const {error, errorCode, message} = JSON.parse(text);
    if (!error && !errorCode) {
      return [];
    }
    return typeof error === 'object'
      ? [error.message ?? JSON.stringify(error), error.details].flat()
      : [message ?? error];
  } catch {
    return [];
  }
};

const ogcRefusal = (text: string): string[] => {
  const exceptions = DomUtils.findAll(
    ({name}) => /(^|:)(Service)?Exception$/.test(name),
    parseDocument(text, {xmlMode: true}),
  );
  return exceptions.map(
    exception =>
      DomUtils.textContent(exception).trim() ||
      (exception.attribs.exceptionCode ?? exception.attribs.code),
  );
};

const sentenceOf = (parts: unknown[]): string | null =>
  [...new Set(parts.filter(part => typeof part === 'string'))]
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_MESSAGE_LENGTH) || null;

/** The message of an OGC exception or a JSON error; null for any other reply. */
export const refusalIn = (text: string): string | null => {
  const head = text.slice(0, MAX_MESSAGE_REPLY_LENGTH).trimStart();
  const isReport =
    head.startsWith('<') && /<(\w+:)?(Service)?ExceptionReport\b/.test(head);
  return sentenceOf(isReport ? ogcRefusal(head) : jsonRefusal(head));
};

export const isWebPage = (text: string): boolean =>
  /^\s*(<\?xml[^>]*>\s*)?<(!doctype html|html)/i.test(text);

/** The words of a short page, or the title of a long one, less `known` lines. */
export const pageMessage = (html: string, known = ''): string | null => {
  const head = html.slice(0, MAX_MESSAGE_REPLY_LENGTH).replace(SIGNATURE, '');
  const [element = '', title = ''] =
    /<title>([^<]*)<\/title>/i.exec(head) ?? [];
  const body = htmlToText(head.replace(element, ''));
  const words =
    body && body.length <= 2 * MAX_MESSAGE_LENGTH ? body : htmlToText(title);
  return sentenceOf(
    words.split('\n').filter(line => !known.includes(line.trim())),
  );
};

const plainMessage = (text: string): string | null => {
  try {
    return sentenceOf([JSON.parse(text).message]);
  } catch {
    const isProse =
      text.length <= MAX_MESSAGE_LENGTH && !/^\s*<|\ufffd/.test(text);
    return isProse ? sentenceOf([text]) : null;
  }
};

/** What a reply with an error `status`, such as "403 Forbidden", has to say. */
export const errorMessage = (text: string, status: string): string => {
  const answer = `The server answered ${status}.`;
  return isWebPage(text)
    ? [answer, pageMessage(text, status)].join(' ').trim()
    : (refusalIn(text) ?? plainMessage(text) ?? answer);
};
