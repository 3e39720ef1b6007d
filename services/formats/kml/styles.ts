import type {Attributes} from '../../../models/layerDraft';
import {nodesIn, textIn} from '../xml/xmlNode';
import type {XmlNode} from '../xml/xmlNode';
import {convert} from './attributes';

/** Style maps may name one another, and so may form a loop. */
const MOST_HOPS = 4;

export interface Styles {
  /** Takes a Style, a StyleMap or Google Earth's CascadingStyle; skips the rest. */
  add(node: XmlNode): void;
  /** Simplestyle properties and `icon`; undefined if it is not defined yet. */
  find(styleUrl: string): Attributes | undefined;
}

/** The shared styles of one KML document. */
export const createStyles = (): Styles => {
  const styles = new Map<string, {look: Attributes; base: string}>();

  const find = (styleUrl: string, hops = 0): Attributes | undefined => {
    const style = styles.get(styleUrl.replace(/^#/, ''));
    if (!style?.base || hops === MOST_HOPS) {
      return style?.look;
    }
    const base = find(style.base, hops + 1);
    return base && {...base, ...style.look};
  };

  return {
    find,
    add: node => {
      const id = node.attributes.id ?? node.attributes['kml:id'];
      if (!id || styles.has(id)) {
        return;
      }
      if (node.name === 'StyleMap') {
        const normal = nodesIn(node, 'Pair').find(
          pair => textIn(pair, 'key') !== 'highlight',
        );
        styles.set(id, {
          look: convert(nodesIn(normal, 'Style')),
          base: textIn(normal, 'styleUrl'),
        });
      } else if (node.name === 'Style' || node.name === 'CascadingStyle') {
        styles.set(id, {look: convert([node]), base: textIn(node, 'styleUrl')});
      }
    },
  };
};
