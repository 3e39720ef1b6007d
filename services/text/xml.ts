import {DOMParser} from '@xmldom/xmldom';
import type {Element, Node} from '@xmldom/xmldom';
import {messageOf} from '../../utils/errors';

export type {Element};

type Parent = Element | null | undefined;

/** Files often use a prefix such as `xsi:` without declaring it. */
const prefixesIn = (text: string): Record<string, string> => {
  const xmlns: Record<string, string> = {};
  for (const [, tag, attribute] of text.matchAll(
    /<([\w.-]+):|\s([\w.-]+):[\w.-]+\s*=/g,
  )) {
    const prefix = tag ?? attribute;
    if (prefix !== 'xml' && prefix !== 'xmlns') {
      xmlns[prefix] = `urn:undeclared:${prefix}`;
    }
  }
  return xmlns;
};

/** Gives the root element. Entities that a DOCTYPE defines are not expanded. */
export const parseXml = (text: string): Element => {
  try {
    const parser = new DOMParser({
      locator: false,
      xmlns: prefixesIn(text),
      // Lesser faults, such as a bare ampersand, pass; fatal ones still throw.
      onError: () => {},
    });
    const root = parser.parseFromString(
      text.trim(),
      'text/xml',
    ).documentElement;
    if (!root) {
      throw new Error('missing root element');
    }
    return root;
  } catch (error) {
    const cause = messageOf(error).split('\n')[0].slice(0, 200);
    throw new Error(`The XML is damaged: ${cause}.`);
  }
};

const isElement = (node: Node): node is Element => node.nodeType === 1;

export const childElements = (parent: Parent): Element[] => {
  const children = [];
  for (let node = parent?.firstChild; node; node = node.nextSibling) {
    if (isElement(node)) {
      children.push(node);
    }
  }
  return children;
};

/** Like the helpers below, matches the local name, whatever the prefix. */
export const childrenNamed = (parent: Parent, name: string): Element[] =>
  childElements(parent).filter(child => child.localName === name);

export const childNamed = (parent: Parent, name: string): Element | undefined =>
  childElements(parent).find(child => child.localName === name);

export const descendantsNamed = (parent: Parent, name: string): Element[] =>
  parent ? Array.from(parent.getElementsByTagNameNS('*', name)) : [];

/** Trimmed; empty for a missing element. */
export const textOf = (element: Parent): string =>
  element?.textContent?.trim() ?? '';
