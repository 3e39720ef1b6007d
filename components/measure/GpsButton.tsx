import {useLivePart} from '../../context/useLiveValue';
import {placeVertex} from '../../redux/actions/draft';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../redux/hooks/storeHooks';
import {selectUnits} from '../../redux/selectors/draft';
import {selectMode} from '../../redux/selectors/mode';
import {toastShown} from '../../redux/slices/feedbackSlice';
import {flightRequested} from '../../redux/slices/mapSlice';
import type {Fix} from '../../services/device/types';
import {formatAccuracy} from '../../services/measure/units';
import IconButton from '../common/IconButton';
import {useSensors} from '../../context/SensorContext';

const WALKING_ZOOM = 16;

const GpsButton = () => {
  const sensors = useSensors();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const units = useAppSelector(selectUnits);
  const accuracy = useLivePart(
    sensors.fix,
    fix => fix && formatAccuracy(fix.accuracyM, units),
  );
  const place = ({lon, lat, accuracyM}: Fix) => {
    // A slow first fix can arrive after the user has left.
    if (selectMode(store.getState()).editsDraft) {
      dispatch(placeVertex([lon, lat]));
      dispatch(flightRequested({position: [lon, lat], minZoom: WALKING_ZOOM}));
      dispatch(
        toastShown(
          `Point at your position, ${formatAccuracy(accuracyM, units)}`,
        ),
      );
    }
  };
  return (
    <IconButton
      icon="locate"
      label={
        accuracy
          ? `Add at my GPS position, ${accuracy}`
          : 'Add at my GPS position'
      }
      caption={accuracy ?? 'GPS'}
      onPress={() => sensors.locate(place)}
    />
  );
};

export default GpsButton;
