import {Linking} from 'react-native';
import {atlas} from '../../fixtures/basemaps.json';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

const AtlasSources = () => (
  <Card>
    <AppText role="heading" weight="bold" tone="navy">
      Sources of the offline map
    </AppText>
    {atlas.credits.map(({url, ...source}) => (
      <ListRow
        key={url}
        {...source}
        role="link"
        endIcon="link"
        onPress={() => Linking.openURL(url)}
      />
    ))}
  </Card>
);

export default AtlasSources;
