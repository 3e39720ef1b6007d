import {throwIfRefusal} from '../../utils/http';
import {parseXml, type Element} from '../text/xml';
import {DESCRIPTION} from './arcgis/arcgisService';
import {LEGEND} from './arcgis/drawing';
import {ogcKindOf, type OgcKind} from './ogc/openService';
import {coveragesOf} from './wcs/coverages';
import {wfsTypes} from './wfs/wfsTypes';
import {wmsLayers} from './wms/wmsLayers';
import {wmtsLayers} from './wmts/wmtsLayers';

const LISTERS: Record<OgcKind, (root: Element) => {name: string}[]> = {
  WMS: wmsLayers,
  WMTS: wmtsLayers,
  WFS: wfsTypes,
  WCS: coveragesOf,
};

const ogcSublayers = (text: string): string[] | null => {
  const root = parseXml(text);
  const kind = ogcKindOf(root);
  return kind ? LISTERS[kind](root).map(({name}) => name) : null;
};

const arcgisSublayers = (text: string): string[] | null => {
  try {
    const json: unknown = JSON.parse(text);
    const legend = LEGEND.safeParse(json).data;
    if (legend?.layers.length) {
      return legend.layers.map(({layerName}) => layerName);
    }
    const {layers, name} = DESCRIPTION.parse(json);
    return name && layers.length === 0
      ? [name]
      : layers.map(layer => layer.name);
  } catch {
    return null;
  }
};

/** The layer names in a saved reply of a service; null for any other text. */
export const sublayersOfReply = (text: string): string[] | null => {
  throwIfRefusal(text);
  if (/^\s*</.test(text)) {
    const isOgc = /<[\w:]{0,30}(Capabilities|CoverageDescription)/.test(text);
    return isOgc ? ogcSublayers(text) : null;
  }
  return /"(currentVersion|layerId)"/.test(text) ? arcgisSublayers(text) : null;
};
