import {View} from 'react-native';
import Icon from '../common/Icon';
import {layout} from '../common/theme';

export const CROSSHAIR_SIZE = 40;

const Crosshair = () => (
  <View style={[layout.cover, layout.centred, layout.untouchable]}>
    <View testID="crosshair">
      <Icon name="crosshair" size={CROSSHAIR_SIZE} />
    </View>
  </View>
);

export default Crosshair;
