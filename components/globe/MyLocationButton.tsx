import {useSensors} from '../../context/SensorContext';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {flightRequested} from '../../redux/slices/mapSlice';
import IconButton from '../common/IconButton';

const STREET_ZOOM = 15;

const MyLocationButton = () => {
  const dispatch = useAppDispatch();
  const {locate} = useSensors();
  return (
    <IconButton
      icon="locate"
      label="My location"
      tone="deepBlue"
      isFloating
      onPress={() =>
        locate(({lon, lat}) =>
          dispatch(
            flightRequested({position: [lon, lat], minZoom: STREET_ZOOM}),
          ),
        )
      }
    />
  );
};

export default MyLocationButton;
