import {View} from 'react-native';
import Icon from '../common/Icon';
import {layout} from '../common/theme';

const Crosshair = () => (
  <View style={[layout.cover, layout.centred, layout.untouchable]}>
    <View testID="crosshair">
      <Icon name="crosshair" size={40} />
    </View>
  </View>
);

export default Crosshair;
