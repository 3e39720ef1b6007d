import {
  BackgroundLayer,
  CircleLayer,
  FillLayer,
  Images,
  LineLayer,
  RasterLayer,
  RasterSource,
  ShapeSource,
  SymbolLayer,
  VectorSource,
} from '@rnmapbox/maps';
import isEqual from 'fast-deep-equal';
import {memo, type ComponentProps} from 'react';
import {shallowEqual} from 'react-redux';
import type {SceneEntry} from '../../../models/scene';
import {camelCased} from '../../../utils/camelCased';
import {anchorId} from './phoneStyle';

interface Props {
  entry: SceneEntry;
  /** The entry's place in the scene, from the bottom. */
  slot: number;
}

const LAYER_VIEWS = {
  background: BackgroundLayer,
  raster: RasterLayer,
  fill: FillLayer,
  line: LineLayer,
  circle: CircleLayer,
  symbol: SymbolLayer,
};

/** Keyed by slot, so that after a reorder the layers attach again in their own order. */
const layerViews = ({entry, slot}: Props) =>
  entry.layers.map(layer => {
    const LayerView = LAYER_VIEWS[layer.type] as typeof FillLayer;
    return (
      <LayerView
        key={`${layer.id}@${slot}`}
        id={layer.id}
        sourceLayerID={layer['source-layer']}
        minZoomLevel={layer.minzoom}
        maxZoomLevel={layer.maxzoom}
        belowLayerID={anchorId(slot)}
        filter={layer.filter as ComponentProps<typeof FillLayer>['filter']}
        style={camelCased({...layer.paint, ...layer.layout})}
      />
    );
  });

const sourceView = (props: Props) => {
  const {id, source} = props.entry;
  if (source.type === 'geojson') {
    const {data, tolerance, buffer, maxzoom} = source;
    return (
      <ShapeSource
        id={id}
        {...(typeof data === 'string' ? {url: data} : {shape: data})}
        tolerance={tolerance}
        buffer={buffer}
        maxZoomLevel={maxzoom}>
        {layerViews(props)}
      </ShapeSource>
    );
  }
  const tiles = {
    id,
    tileUrlTemplates: source.tiles,
    // iOS reads any value as true, even false.
    tms: source.scheme === 'tms' || undefined,
    minZoomLevel: source.minzoom,
    maxZoomLevel: source.maxzoom,
  };
  return source.type === 'raster' ? (
    <RasterSource
      {...tiles}
      tileSize={source.tileSize}
      sourceBounds={source.bounds}>
      {layerViews(props)}
    </RasterSource>
  ) : (
    <VectorSource {...tiles}>{layerViews(props)}</VectorSource>
  );
};

const SceneSource = (props: Props) => {
  const icons = Object.entries(props.entry.images ?? {}).map(([name, url]) => [
    name,
    {url, scale: 1},
  ]);
  return (
    <>
      {icons.length > 0 && <Images images={Object.fromEntries(icons)} />}
      {sourceView(props)}
    </>
  );
};

// Every render of a ShapeSource turns its whole shape into text again.
const isSameDrawing = (a: Props, b: Props): boolean =>
  a.slot === b.slot &&
  shallowEqual(a.entry.source, b.entry.source) &&
  isEqual(a.entry.layers, b.entry.layers);

export default memo(SceneSource, isSameDrawing);
