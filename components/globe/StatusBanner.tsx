import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectBasemapFault} from '../../redux/selectors/basemap';
import {selectBasemap} from '../../redux/selectors/layers';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import {colors, layout} from '../common/theme';

const StatusBanner = () => {
  const isOnline = useAppSelector(state => state.device.isOnline);
  const fault = useAppSelector(selectBasemapFault);
  const {name} = useAppSelector(selectBasemap);
  const text = isOnline
    ? fault && `${name} is not loading: ${fault}`
    : 'Offline. Online layers are unavailable.';
  return text ? (
    <View role="alert" style={[layout.row, layout.column, styles.banner]}>
      <Icon name={isOnline ? 'warning' : 'offline'} tone="navy" size={18} />
      <AppText
        size="small"
        tone="navy"
        numberOfLines={3}
        isCompact
        style={layout.fill}>
        {text}
      </AppText>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: colors.caution,
  },
});

export default StatusBanner;
