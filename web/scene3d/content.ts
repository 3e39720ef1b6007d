import type {CesiumWidget, Resource} from 'cesium';
import type {ModelContent} from '../../models/layer';
import type {FileAccess3d, Item3d} from '../../models/scene3d';
import {isWebAddress} from '../../services/layers/isRemote';
import {groundHeight} from './ground';
import type {Content, OnFault} from './retrying';

interface Setting {
  files: FileAccess3d;
  moment(): number;
  /** A part is missing, and the rest still draws. */
  onGap: OnFault;
}

/** Whatever the resource refers to inherits its proxy. */
const resourceOf = (address: string, {root, urls}: FileAccess3d): Resource => {
  const getURL = (url: string) =>
    urls?.[decodeURIComponent(url.replace(root, '').split('?')[0])] ?? url;
  return new Cesium.Resource(
    isWebAddress(address)
      ? {url: address}
      : {
          url: root + address.split('/').map(encodeURIComponent).join('/'),
          proxy: {getURL},
        },
  );
};

/** Each document has a display of its own, and so its own time. */
const loadCzml = async (
  {scene, clock}: CesiumWidget,
  url: Resource,
  {moment}: Setting,
): Promise<Content> => {
  const source = await Cesium.CzmlDataSource.load(url);
  const dataSourceCollection = new Cesium.DataSourceCollection();
  const display = new Cesium.DataSourceDisplay({scene, dataSourceCollection});
  await dataSourceCollection.add(source);
  // A millisecond late, since Cesium counts an interval's last instant in.
  const stop = clock.onTick.addEventListener(() =>
    display.update(Cesium.JulianDate.fromDate(new Date(moment() + 1))),
  );
  return {
    // Entities have no common opacity; the page as a whole fades them.
    fade: opacity => (source.show = opacity > 0),
    remove: () => {
      stop();
      display.destroy();
    },
  };
};

const loadTileset = async (
  {scene: {primitives, ellipsoid}}: CesiumWidget,
  url: Resource,
  {onGap}: Setting,
): Promise<Content> => {
  const {root} = await url.clone().fetchJson();
  const tileset = await Cesium.Cesium3DTileset.fromUrl(url);
  const up = ellipsoid.geodeticSurfaceNormal(tileset.boundingSphere.center);
  if (up) {
    // The map has no hills to stand on.
    tileset.modelMatrix = Cesium.Matrix4.fromTranslation(
      Cesium.Cartesian3.multiplyByScalar(up, -groundHeight(root), up),
    );
  }
  tileset.tileFailed.addEventListener(onGap);
  primitives.add(tileset);
  return {
    loaded: new Promise(done =>
      tileset.initialTilesLoaded.addEventListener(done),
    ),
    fade: opacity =>
      (tileset.style = new Cesium.Cesium3DTileStyle({
        color: `color('white', ${opacity})`,
      })),
    remove: () => primitives.remove(tileset),
  };
};

const loadModel = async (
  {scene: {primitives}}: CesiumWidget,
  url: Resource,
  {onGap}: Setting,
  {position, heightM, scale}: ModelContent,
): Promise<Content> => {
  const [lon, lat] = position ?? [0, 0];
  const foot = Cesium.Cartesian3.fromDegrees(lon, lat, heightM);
  const modelMatrix = Cesium.Transforms.eastNorthUpToFixedFrame(foot);
  const model = await Cesium.Model.fromGltfAsync({url, modelMatrix, scale});
  model.errorEvent.addEventListener(onGap);
  primitives.add(model);
  return {
    loaded: new Promise(done => {
      model.readyEvent.addEventListener(done);
      model.errorEvent.addEventListener(done);
    }),
    fade: opacity => (model.color = Cesium.Color.WHITE.withAlpha(opacity)),
    remove: () => primitives.remove(model),
  };
};

export const loadContent = (
  widget: CesiumWidget,
  item: Item3d,
  setting: Setting,
): Promise<Content> => {
  const url = resourceOf(item.address, setting.files);
  switch (item.type) {
    case 'czml':
      return loadCzml(widget, url, setting);
    case 'tileset':
      return loadTileset(widget, url, setting);
    case 'model':
      return loadModel(widget, url, setting, item);
  }
};
