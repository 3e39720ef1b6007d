import isEqual from 'fast-deep-equal';
import type {
  FilterSpecification,
  GeoJSONSource,
  LayerSpecification,
  Map as MapLibre,
  SourceSpecification,
} from 'maplibre-gl';
import {atlas} from '../../../fixtures/basemaps.json';
import type {Scene, SceneEntry} from '../../../models/scene';
import {markBusy} from './watchMap.web';

export type SceneDrawer = (scene: Scene) => void;

const add = (map: MapLibre, {id, source, layers}: SceneEntry): void => {
  map.addSource(id, source as SourceSpecification);
  layers.forEach(layer =>
    map.addLayer({...layer, source: id} as LayerSpecification),
  );
};

const remove = (map: MapLibre, {id, layers}: SceneEntry): void => {
  layers.forEach(layer => map.removeLayer(layer.id));
  map.removeSource(id);
};

const update = (
  map: MapLibre,
  {id, source, layers}: SceneEntry,
  drawn: SceneEntry,
): void => {
  if (
    source.type === 'geojson' &&
    'data' in drawn.source &&
    source.data !== drawn.source.data
  ) {
    map.getSource<GeoJSONSource>(id)?.setData(source.data);
  }
  for (const layer of layers.filter(
    (next, index) => !isEqual(next, drawn.layers[index]),
  )) {
    map.setFilter(layer.id, layer.filter as FilterSpecification);
    for (const property of Object.entries(layer.paint)) {
      map.setPaintProperty(
        ...([layer.id, ...property] as Parameters<
          MapLibre['setPaintProperty']
        >),
      );
    }
  }
};

/** Makes the map show each scene that it is given, changing only what differs. */
export const createSceneDrawer = (map: MapLibre): SceneDrawer => {
  let drawn = new Map<string, SceneEntry>();

  map.setMissingStyleImageResolver(async name => {
    const url = [...drawn.values()].find(({images}) => images?.[name])
      ?.images?.[name];
    const image = url && (await map.loadImage(url));
    if (image && !map.hasImage(name)) {
      map.addImage(name, image.data);
    }
  });

  const draw: SceneDrawer = scene => {
    const wanted = new Map(scene.map(entry => [entry.id, entry]));
    drawn.forEach((entry, id) => wanted.has(id) || remove(map, entry));
    for (const entry of scene) {
      const known = drawn.get(entry.id);
      if (!known) {
        add(map, entry);
      } else if (known !== entry) {
        update(map, entry, known);
      }
    }
    const order = scene.flatMap(entry => entry.layers.map(({id}) => id));
    if (!isEqual(order, map.getLayersOrder())) {
      order.forEach(id => map.moveLayer(id));
    }
    drawn = wanted;
    markBusy(map, true);
    map.triggerRepaint();
  };

  // Offline, the atlas was cut from coarser tiles, and the map would keep those.
  const reloadAtlas = () => {
    const scene = [...drawn.values()];
    draw(scene.filter(({id}) => !id.startsWith(atlas.id)));
    draw(scene);
  };
  window.addEventListener('online', reloadAtlas);
  map.on('remove', () => window.removeEventListener('online', reloadAtlas));

  return draw;
};
