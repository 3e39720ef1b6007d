import {Pressable, StyleSheet, View} from 'react-native';
import {useCamera} from '../../context/CameraContext';
import {useLivePart, useLiveValue} from '../../context/useLiveValue';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {settingsChanged} from '../../redux/slices/settingsSlice';
import {formatLatLon, formatUtm} from '../../services/coordinates/format';
import Credits from '../basemaps/Credits';
import AppText from '../common/AppText';
import {colors, layout, pressable} from '../common/theme';
import ScaleBar from './ScaleBar';

/** The centre's coordinates, the scale bar and the credits. */
const MapFooter = () => {
  const dispatch = useAppDispatch();
  const camera = useCamera();
  const isUtm = useAppSelector(state => state.settings.coordFormat === 'utm');
  const scale = useLiveValue(camera.scale);
  const readout = useLivePart(camera.viewpoint, ({lon, lat}) =>
    (isUtm ? formatUtm : formatLatLon)([lon, lat]),
  );
  return (
    <View style={[layout.passThrough, styles.footer]}>
      <View style={[layout.passThrough, styles.row]}>
        <Pressable
          role="button"
          testID="readout"
          aria-label={`Centre ${readout}. Switch to ${isUtm ? 'lat/long' : 'UTM'}`}
          onPress={() =>
            dispatch(settingsChanged({coordFormat: isUtm ? 'latlon' : 'utm'}))
          }
          style={pressable(styles.readout)}>
          <View style={styles.chip}>
            <AppText
              size="caption"
              weight="medium"
              tone="navy"
              isCompact
              style={styles.digits}>
              {readout}
            </AppText>
          </View>
        </Pressable>
        {scale ? (
          <View style={[layout.untouchable, styles.chip]}>
            <ScaleBar scale={scale} maxWidth={76} />
          </View>
        ) : null}
      </View>
      <Credits />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {gap: 4},
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 4,
  },
  readout: {flexShrink: 1, justifyContent: 'flex-end'},
  chip: {
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 8,
    backgroundColor: colors.frost,
  },
  digits: {fontVariant: ['tabular-nums']},
});

export default MapFooter;
