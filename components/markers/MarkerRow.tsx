import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../assets/svgs';
import type {Marker} from '../../models/marker';
import {Route} from '../../models/routes';
import {deleteMarker} from '../../redux/actions/markers';
import {copy} from '../../redux/actions/notices';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {flightRequested} from '../../redux/slices/mapSlice';
import {formatLatLon} from '../../services/coordinates/format';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import {layout} from '../common/theme';
import {useBackToGlobe} from '../common/useBackToGlobe';

interface Props {
  marker: Marker;
}

const TOWN_ZOOM = 10;

const MarkerRow = ({marker}: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const backToGlobe = useBackToGlobe();
  const {id, name, note, lon, lat} = marker;
  const coordinates = formatLatLon([lon, lat]);
  const action = (icon: IconName, caption: string, onPress: () => void) => (
    <IconButton
      icon={icon}
      label={`${caption} ${name}`}
      caption={caption}
      onPress={onPress}
    />
  );
  return (
    <>
      <View style={styles.text}>
        <AppText weight="bold" tone="navy">
          {name}
        </AppText>
        <AppText size="small" tone="muted">
          {coordinates}
        </AppText>
        {note ? <AppText size="small">{note}</AppText> : null}
      </View>
      <View style={[layout.bar, layout.ruled]}>
        {action('extent', 'Fly to', () => {
          dispatch(flightRequested({position: [lon, lat], minZoom: TOWN_ZOOM}));
          backToGlobe();
        })}
        {action('copy', 'Copy', () => dispatch(copy(coordinates)))}
        {action('edit', 'Edit', () =>
          navigation.navigate(Route.EditMarker, {markerId: id}),
        )}
        {action('remove', 'Delete', () => dispatch(deleteMarker(marker)))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({text: {gap: 4, padding: 12}});

export default MarkerRow;
