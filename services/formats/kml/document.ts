import type {ByteSource} from '../../../models/bytes';
import type {Attributes} from '../../../models/layerDraft';
import type {FeatureFlow} from '../featureFlow';
import {streamXml} from '../xml/streamXml';
import {nodesIn, textIn} from '../xml/xmlNode';
import type {XmlNode} from '../xml/xmlNode';
import {placemarkAttributes} from './attributes';
import {createShapeReader} from './shapes';
import {createStyles} from './styles';

const CONTAINER = /^(|kml|Document|Folder)$/;
const NOT_DRAWN = /^(GroundOverlay|ScreenOverlay|PhotoOverlay|Tour)$/;

export interface KmlLink {
  name: string;
  href: string;
}

/** Gives the key under which the layer keeps an icon, or null if it has none. */
type IconFinder = (href: string) => Promise<string | null>;

/** Sends one document's placemarks to `flow`, and gives its network links. */
export const readKmlDocument = async (
  file: ByteSource,
  flow: FeatureFlow,
  findIcon: IconFinder,
): Promise<KmlLink[]> => {
  const styles = createStyles();
  const textFields = new Set<string>();
  const links: KmlLink[] = [];
  const icons = new Map<string, string | null>();
  const missingStyles = new Set<string>();
  const ready: {geometry: unknown; own: Attributes; styleUrl: string}[] = [];
  let shapes = createShapeReader(flow.omit);
  let hasAllStyles = false;

  // ArcGIS writes styles after their placemarks, which takes a pass of its own.
  const styleFor = async (styleUrl: string) => {
    if (!styles.find(styleUrl) && !hasAllStyles) {
      hasAllStyles = true;
      await streamXml(file, {
        pause: () => flow.advance(0),
        take: (node, parent) => {
          styles.add(node);
          return !/Style|^(Pair|Icon)$/.test(parent.name);
        },
      });
    }
    const style = styles.find(styleUrl);
    if (!style && !missingStyles.has(styleUrl)) {
      missingStyles.add(styleUrl);
      flow.omit(
        'Styles that the document does not define are not used',
        styleUrl,
      );
    }
    return style;
  };

  const iconFor = async (href: string) => {
    if (!icons.has(href)) {
      icons.set(href, await findIcon(href));
      if (!icons.get(href)) {
        flow.omit(
          'Icons that the file does not hold as PNG or JPEG are drawn as dots',
          href,
        );
      }
    }
    return icons.get(href);
  };

  const take = (node: XmlNode, parent: XmlNode): boolean => {
    if (node.name === 'Placemark') {
      const geometry = shapes.geometryOf(node);
      if (!geometry) {
        flow.omit(
          textIn(node, 'address')
            ? 'Placemarks with an address but no coordinates are listed but not drawn'
            : 'Placemarks with no coordinates are listed but not drawn',
          textIn(node, 'name') || textIn(node, 'address') || 'unnamed',
        );
      }
      ready.push({
        geometry,
        own: {
          ...placemarkAttributes(node, textFields),
          ...shapes.trackAttributes(),
        },
        styleUrl: textIn(node, 'styleUrl'),
      });
      shapes = createShapeReader(flow.omit);
      return true;
    }
    if (node.name === 'NetworkLink') {
      const link = nodesIn(node).find(
        ({name}) => name === 'Link' || name === 'Url',
      );
      links.push({name: textIn(node, 'name'), href: textIn(link, 'href')});
    } else if (
      node.name === 'SimpleField' &&
      /string$/.test(node.attributes.type ?? '')
    ) {
      textFields.add(node.attributes.name ?? '');
    } else if (NOT_DRAWN.test(node.name)) {
      flow.omit(
        'Overlays and tours are not drawn',
        textIn(node, 'name') || node.name,
      );
    }
    styles.add(node);
    return CONTAINER.test(parent.name) || shapes.takeTrackPart(node, parent);
  };

  const pause = async (progress: number) => {
    for (const {geometry, own, styleUrl} of ready.splice(0)) {
      // The placemark's own values lead the table, and win over the style's.
      const properties = styleUrl
        ? {...own, ...(await styleFor(styleUrl)), ...own}
        : own;
      if (typeof properties.icon === 'string') {
        properties.icon = (await iconFor(properties.icon)) ?? properties.icon;
      }
      flow.add(geometry, properties);
    }
    await flow.advance(progress);
  };

  await streamXml(file, {take, pause});
  return links;
};

export const omitLink = (flow: FeatureFlow, {name, href}: KmlLink): void =>
  flow.omit(
    'Network links are not followed',
    name ? `${name} (${href})` : href,
  );
