import {DOMImplementation} from '@xmldom/xmldom';
import type {Document, Node} from '@xmldom/xmldom';

/** A light element, named without its namespace prefix. */
export interface XmlNode {
  name: string;
  attributes: Record<string, string | undefined>;
  children: (XmlNode | string)[];
}

export const xmlNode = (
  name: string,
  children: XmlNode['children'],
  attributes: XmlNode['attributes'] = {},
): XmlNode => ({name, attributes, children});

export const nodesIn = (
  parent: XmlNode | undefined,
  name?: string,
): XmlNode[] =>
  (parent?.children ?? []).filter(
    (child): child is XmlNode =>
      typeof child !== 'string' && (!name || child.name === name),
  );

const rawText = (node: XmlNode | string): string =>
  typeof node === 'string' ? node : node.children.map(rawText).join('');

/** The trimmed text of a node, or of its first child of the given name. */
export const textIn = (node: XmlNode | undefined, name?: string): string =>
  rawText((name ? nodesIn(node, name)[0] : node) ?? '').trim();

/** Visits the descendants that hold text and no elements. */
export const forEachLeaf = (
  parent: XmlNode,
  visit: (name: string, text: string) => void,
): void => {
  for (const node of nodesIn(parent)) {
    if (node.children.some(child => typeof child !== 'string')) {
      forEachLeaf(node, visit);
    } else {
      const text = node.children.join('').trim();
      if (text) {
        visit(node.name, text);
      }
    }
  }
};

/** A document of one element, for togeojson. */
export const toDocument = (root: XmlNode): Document => {
  const document = new DOMImplementation().createDocument(null, '');
  const build = (node: XmlNode | string): Node => {
    if (typeof node === 'string') {
      return document.createTextNode(node);
    }
    const element = document.createElement(node.name);
    // The only attributes that togeojson reads.
    for (const name of ['name', 'type', 'href', 'lat', 'lon']) {
      const value = node.attributes[name];
      if (value !== undefined) {
        element.setAttribute(name, value);
      }
    }
    const nodes = nodesIn(node);
    const children = nodes.length > 0 ? nodes : [textIn(node)];
    children.forEach(child => element.appendChild(build(child)));
    return element;
  };
  document.appendChild(build(root));
  return document;
};
