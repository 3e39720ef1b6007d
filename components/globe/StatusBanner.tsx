import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectBasemap} from '../../redux/selectors/layers';
import type {RootState} from '../../redux/store/createStore';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import {colors, layout} from '../common/theme';

const selectBasemapFault = (state: RootState): string | null => {
  const {id, name} = selectBasemap(state);
  const fault = state.device.basemapFault;
  return fault?.id === id ? `${name} is not loading: ${fault.message}` : null;
};

const StatusBanner = () => {
  const isOnline = useAppSelector(state => state.device.isOnline);
  const fault = useAppSelector(selectBasemapFault);
  const text = isOnline ? fault : 'Offline. Online layers are unavailable.';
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
