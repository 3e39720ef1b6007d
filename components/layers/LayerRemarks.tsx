import type {Layer} from '../../models/layer';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectBasemap} from '../../redux/selectors/layers';
import {toViewpoint} from '../../services/geometry/camera';
import {itemOf3d} from '../../services/scene/items3d';
import {isTooFarOut} from '../../services/geometry/tileZooms';
import AppText from '../common/AppText';

interface Props {
  layer: Layer;
}

/** Why a layer is not drawn, or not drawn as its place in the list suggests. */
const LayerRemarks = ({layer}: Props) => {
  const isFlat = useAppSelector(state => state.map.view.mode === '2d');
  const isBasemap = useAppSelector(selectBasemap).id === layer.id;
  const needsZoom = useAppSelector(state =>
    isTooFarOut(layer.content, toViewpoint(state.map.view.camera).zoom),
  );
  const problem =
    layer.status === 'offlineUnavailable' ? 'Unavailable offline' : layer.error;
  const remarks = [
    needsZoom && 'Zoom in to see it.',
    isBasemap && 'Shown as the basemap.',
    itemOf3d(layer) && !isFlat && '3D content draws above flat layers.',
    'address' in layer.content &&
      isFlat &&
      'Hidden in 2D. Switch to 3D smooth to see it.',
  ].filter(Boolean);
  return (
    <>
      {problem ? (
        <AppText size="small" weight="medium" tone="danger">
          {problem}
        </AppText>
      ) : null}
      {remarks.length > 0 && (
        <AppText size="small" tone="muted">
          {remarks.join(' ')}
        </AppText>
      )}
    </>
  );
};

export default LayerRemarks;
