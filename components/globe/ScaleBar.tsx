import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectUnits} from '../../redux/selectors/draft';
import {scaleBarFor} from '../../services/measure/scaleBar';
import AppText from '../common/AppText';
import {colors} from '../common/theme';

interface Props {
  /** Metres per point. */
  scale: number;
  maxWidth: number;
}

const ScaleBar = ({scale, maxWidth}: Props) => {
  const {label, width} = scaleBarFor(
    scale,
    maxWidth,
    useAppSelector(selectUnits),
  );
  return (
    <View accessible aria-label={`Scale bar, ${label}`}>
      <AppText size="caption" weight="medium" tone="navy" isCompact>
        {label}
      </AppText>
      <View testID="scale-bar" style={[styles.bar, {width}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.navy},
});

export default ScaleBar;
