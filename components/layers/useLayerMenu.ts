import {useNavigation} from '@react-navigation/native';
import type {Layer} from '../../models/layer';
import {Route} from '../../models/routes';
import {removeLayer, zoomToLayers} from '../../redux/actions/layers';
import {showMenu} from '../../redux/actions/notices';
import {editSavedMeasurement} from '../../redux/actions/savedMeasurements';
import {swipeWith} from '../../redux/actions/swipe';
import {openTimeSlider} from '../../redux/actions/time';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import type {AppThunk} from '../../redux/store/createStore';
import {whereToLook} from '../../services/geometry/tileZooms';
import {useBackToGlobe} from '../common/useBackToGlobe';
import {useShareMenu} from '../plan/useShareMenu';

export const useLayerMenu = (layer: Layer): (() => void) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const share = useShareMenu();
  const backToGlobe = useBackToGlobe();
  const measurement = useAppSelector(
    state => state.layers.measurements[layer.id],
  );
  const isMeasurement = measurement !== undefined;
  const hasFields = layer.facts.fields.length > 0;
  const hasTime = layer.timeField !== null || layer.timing.range !== null;
  const open =
    (screen: Route.Table | Route.Chart | Route.Metadata | Route.RenameLayer) =>
    () =>
      navigation.navigate(screen, {layerId: layer.id});
  const onGlobe = (action: AppThunk<unknown>) => () => {
    dispatch(action);
    backToGlobe();
  };

  return () =>
    dispatch(
      showMenu(layer.name, [
        whereToLook(layer) !== null && {
          label: 'Zoom to extent',
          icon: 'extent',
          run: onGlobe(zoomToLayers(layer)),
        },
        isMeasurement && {
          label: 'Edit measurement',
          icon: 'ruler',
          run: onGlobe(editSavedMeasurement(layer.id)),
        },
        isMeasurement && {
          label: 'Share as a plan or file',
          icon: 'share',
          run: () =>
            share([{name: layer.name, color: layer.style.color, measurement}]),
        },
        hasFields && {label: 'Table', icon: 'table', run: open(Route.Table)},
        hasFields &&
          !isMeasurement && {
            label: 'Chart',
            icon: 'chart',
            run: open(Route.Chart),
          },
        {label: 'Metadata', icon: 'info', run: open(Route.Metadata)},
        hasTime && {
          label: 'Time settings',
          icon: 'time',
          run: onGlobe(openTimeSlider(layer)),
        },
        {
          label: 'Set as swipe layer',
          icon: 'swipe',
          run: onGlobe(swipeWith('left', layer.id)),
        },
        {label: 'Rename', icon: 'edit', run: open(Route.RenameLayer)},
        {
          label: 'Remove',
          icon: 'remove',
          isDestructive: true,
          run: () => dispatch(removeLayer(layer)),
        },
      ]),
    );
};
