import type {FeatureContent, Layer} from '../../models/layer';
import type {Expression, SceneEntry} from '../../models/scene';
import type {TimeSpan} from '../../models/time';
import {drawnPath, layerPath} from '../layers/layerFiles';
import {SOURCE_LAYER, cutTileSource} from '../pieces/source';
import {ALL_TIME} from '../time/spans';
import {momentOf3d} from './items3d';
import {numbered} from './parts';
import {isOfType, vectorParts} from './vectorParts';

const ICON_POINTS = 28;

/** A feature with no time is always shown, and one that moves is shown once. */
const within = ([start, end]: TimeSpan): Expression[] => [
  ['<', ['number', ['get', 'start'], start], end],
  ['>=', ['number', ['get', 'end'], end], start],
  ['<', ['number', ['get', 'previousEnd'], start - 1], start],
];

/** Cesium shows a satellite far from the ground below it, where a dot would be a second one. */
const notInSpaceAt = (moment: number): Expression => [
  '>',
  ['number', ['get', 'inSpaceFrom'], moment + 1],
  moment,
];

const timeFilters = (
  layer: Layer,
  content: FeatureContent,
  timeWindow: TimeSpan | null,
  is3d: boolean,
): Expression[] => [
  // Tiles are cut for their window.
  ...(!content.bundles && (layer.timing.range || timeWindow)
    ? within(timeWindow ?? ALL_TIME)
    : []),
  ...(is3d && content.czml && layer.status === 'ready'
    ? [notInSpaceAt(momentOf3d(layer, timeWindow))]
    : []),
];

export interface FeatureAccess {
  fileUrls: Record<string, string>;
  localOrigin: string;
  is3d: boolean;
}

export const featureEntry = (
  layer: Layer,
  content: FeatureContent,
  timeWindow: TimeSpan | null,
  {fileUrls, localOrigin, is3d}: FeatureAccess,
): SceneEntry => {
  const id = [
    layer.id,
    layer.revision,
    ...((content.bundles && timeWindow) ?? []),
  ].join('-');
  const shown = timeFilters(layer, content, timeWindow, is3d);
  const icons = Object.entries(content.icons ?? {})
    .map(([key, icon]) => ({
      ...icon,
      key,
      name: layerPath(layer, icon.path),
    }))
    .filter(({name}) => name in fileUrls);
  const byIcon = (
    valueOf: (icon: (typeof icons)[number]) => unknown,
    otherwise: unknown,
  ) => [
    'match',
    ['to-string', ['get', 'icon']],
    ...icons.flatMap(icon => [icon.key, valueOf(icon)]),
    otherwise,
  ];
  const parts = vectorParts(
    layer,
    shown,
    icons.length > 0 ? [byIcon(() => false, true)] : [],
  );
  if (icons.length > 0) {
    parts.push({
      type: 'symbol',
      filter: ['all', isOfType('Point'), ...shown, byIcon(() => true, false)],
      layout: {
        'icon-image': byIcon(icon => icon.name, ''),
        'icon-size': byIcon(
          icon => ICON_POINTS / Math.max(icon.width, icon.height),
          1,
        ),
        'icon-allow-overlap': true,
      },
      paint: {'icon-opacity': layer.opacity},
    });
  }
  return {
    id,
    layerId: layer.id,
    source: content.bundles
      ? cutTileSource(`${localOrigin}/${layer.id}`, timeWindow)
      : {type: 'geojson', data: fileUrls[drawnPath(layer)], buffer: 32},
    layers: numbered(
      id,
      content.bundles
        ? parts.map(part => ({...part, 'source-layer': SOURCE_LAYER}))
        : parts,
    ),
    images: Object.fromEntries(icons.map(({name}) => [name, fileUrls[name]])),
  };
};
