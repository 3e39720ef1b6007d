import {DomUtils, parseDocument} from 'htmlparser2';

/** Descriptions and credits often come as HTML. Undefined where empty. */
export const plainText = (html: string): string | undefined =>
  DomUtils.innerText(
    parseDocument(html.replace(/<(br|\/p|\/div|\/li|\/h\d)\b/gi, '\n$&'))
      .children,
  ).trim() || undefined;
