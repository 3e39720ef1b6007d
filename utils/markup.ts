import escapeHtml from 'escape-html';

export type Content = Markup | string | false | null | undefined | Content[];

/** An element of XML or SVG. Its strings are always text. */
export interface Markup {
  tag: string;
  attributes: Record<string, string | number>;
  children: (Markup | string)[];
}

const flattened = (content: Content): Markup['children'] =>
  Array.isArray(content)
    ? content.flatMap(flattened)
    : content
      ? [content]
      : [];

export const element = (
  tag: string,
  attributes: Markup['attributes'],
  ...content: Content[]
): Markup => ({tag, attributes, children: flattened(content)});

/** XML cannot hold control characters or half a surrogate pair, even escaped. */
const NOT_XML = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export const markupText = (node: Markup | string): string => {
  if (typeof node === 'string') {
    return escapeHtml(node.replace(NOT_XML, ''));
  }
  const attributes = Object.entries(node.attributes)
    .map(([name, value]) => ` ${name}="${escapeHtml(String(value))}"`)
    .join('');
  return `<${node.tag}${attributes}>${node.children.map(markupText).join('')}</${node.tag}>`;
};

export const xmlFile = (root: Markup): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n${markupText(root)}\n`;
