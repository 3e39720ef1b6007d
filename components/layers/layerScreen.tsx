import type {StaticScreenProps} from '@react-navigation/native';
import type {ComponentType} from 'react';
import type {Layer} from '../../models/layer';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectLayer} from '../../redux/selectors/layers';

/** Makes a screen that shows `Content` for the layer which its route names. */
export const layerScreen = (Content: ComponentType<{layer: Layer}>) => {
  const LayerScreen = ({route}: StaticScreenProps<{layerId: string}>) => {
    const layer = useAppSelector(state =>
      selectLayer(state, route.params.layerId),
    );
    return layer && <Content layer={layer} />;
  };
  return LayerScreen;
};
