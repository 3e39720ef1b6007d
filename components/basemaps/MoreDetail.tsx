import {useNavigation} from '@react-navigation/native';
import {Route} from '../../models/routes';
import {mapboxToken} from '../../services/device/config';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';

/** The ways to a map that shows more than the atlas does. */
const MoreDetail = () => {
  const navigation = useNavigation();
  return (
    <Card>
      <AppText role="heading" weight="bold" tone="navy">
        Streets and imagery
      </AppText>
      <AppText size="small">
        The offline basemaps stop at towns and main roads. A tile address that
        you add is listed above; a tile file works with no signal.
      </AppText>
      <AppButton
        icon="link"
        label="Add a tile address"
        onPress={() => navigation.navigate(Route.AddData, {tab: 'service'})}
      />
      <AppButton
        icon="file"
        label="Add a tile file"
        look="quiet"
        onPress={() => navigation.navigate(Route.AddData, {tab: 'tiles'})}
      />
      {!mapboxToken && (
        <AppText size="small" tone="muted">
          For Mapbox’s satellite and street maps, start the server with a public
          token in MAPBOX_TOKEN.
        </AppText>
      )}
    </Card>
  );
};

export default MoreDetail;
