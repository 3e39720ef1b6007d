import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {explainAccess, obtainAccess} from '../../redux/actions/access';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import type {Access} from '../../services/device/types';
import IconButton from '../common/IconButton';
import {layout} from '../common/theme';
import {useIsForeground} from '../../context/useIsForeground';
import MapChrome from '../globe/MapChrome';
import ToolCard from '../globe/ToolCard';
import {useSensors} from '../../context/SensorContext';
import AccessCard from './AccessCard';
import CameraFeed from './CameraFeed';
import SensorReadings from './SensorReadings';

const SensorTool = () => {
  const {access, start, stop} = useSensors();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const [hasFeed, setHasFeed] = useState(false);
  const [wasFollowing] = useState(access === 'granted');
  useEffect(() => {
    start();
    return wasFollowing ? undefined : stop;
  }, [start, stop, wasFollowing]);

  const showFeedIf = (cameraAccess: Access) => {
    setHasFeed(cameraAccess === 'granted');
    if (cameraAccess !== 'granted') {
      dispatch(explainAccess('camera', cameraAccess));
    }
  };
  const toggleFeed = () =>
    hasFeed ? setHasFeed(false) : obtainAccess('camera').then(showFeedIf);

  return (
    <>
      {hasFeed && isForeground && (
        <View style={[layout.cover, layout.untouchable, styles.feed]}>
          <CameraFeed onUnavailable={() => showFeedIf('off')} />
        </View>
      )}
      <MapChrome
        top={
          <ToolCard
            name="Sensor view"
            action={
              <IconButton
                icon={hasFeed ? 'camera' : 'cameraOff'}
                label="Camera"
                isOn={hasFeed}
                onPress={toggleFeed}
              />
            }>
            {access === 'granted' && <SensorReadings />}
          </ToolCard>
        }
        bottom={
          access &&
          access !== 'granted' && <AccessCard access={access} onRetry={start} />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({feed: {opacity: 0.55}});

export default SensorTool;
