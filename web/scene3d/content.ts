import type {CesiumWidget, Resource} from 'cesium';
import type {FileAccess3d, Item3d} from '../../models/scene3d';
import {isWebAddress} from '../../services/layers/isRemote';

export interface Content {
  fade(opacity: number): void;
  remove(): void;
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

export const loadContent = async (
  {scene: {primitives}, dataSources}: CesiumWidget,
  item: Item3d,
  files: FileAccess3d,
  onFault: (fault: {message: string}) => void,
): Promise<Content> => {
  const url = resourceOf(item.address, files);
  if (item.type === 'czml') {
    const source = await dataSources.add(Cesium.CzmlDataSource.load(url));
    return {
      // Entities have no common opacity; the page as a whole fades them.
      fade: opacity => (source.show = opacity > 0),
      remove: () => dataSources.remove(source, true),
    };
  }
  if (item.type === 'tileset') {
    const tileset = await Cesium.Cesium3DTileset.fromUrl(url);
    tileset.tileFailed.addEventListener(onFault);
    primitives.add(tileset);
    return {
      fade: opacity =>
        (tileset.style = new Cesium.Cesium3DTileStyle({
          color: `color('white', ${opacity})`,
        })),
      remove: () => primitives.remove(tileset),
    };
  }
  const [lon, lat] = item.position ?? [0, 0];
  const foot = Cesium.Cartesian3.fromDegrees(lon, lat, item.heightM);
  const modelMatrix = Cesium.Transforms.eastNorthUpToFixedFrame(foot);
  const model = await Cesium.Model.fromGltfAsync({
    url,
    modelMatrix,
    scale: item.scale,
  });
  model.errorEvent.addEventListener(onFault);
  primitives.add(model);
  return {
    fade: opacity => (model.color = Cesium.Color.WHITE.withAlpha(opacity)),
    remove: () => primitives.remove(model),
  };
};
