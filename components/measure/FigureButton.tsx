import {Pressable, StyleSheet, View} from 'react-native';
import type {Quantity} from '../../models/measurement';
import {chooseUnit} from '../../redux/actions/chooseUnit';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectUnits} from '../../redux/selectors/draft';
import {formatArea, formatFigure} from '../../services/measure/units';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import {layout, pressable} from '../common/theme';

interface Props {
  name: string;
  quantity: Quantity;
  value: number;
  marginM2?: number | null;
  isHeadline?: boolean;
}

const LONGEST_HEADLINE = 12;

/** A figure that offers its units when it is tapped. */
const FigureButton = ({name, quantity, value, marginM2, isHeadline}: Props) => {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const text = marginM2
    ? formatArea(value, marginM2, units)
    : formatFigure(quantity, value, units);
  const [figure, margin] = text.split(/(?= ±)/);
  return (
    <Pressable
      role="button"
      aria-label={`${name} ${text}. Choose a unit`}
      onPress={() => dispatch(chooseUnit(quantity, value))}
      style={pressable(styles.figure)}>
      {isHeadline ? (
        <View style={[layout.row, styles.close]}>
          <AppText
            testID="headline"
            size={
              figure.length + (margin?.length ?? 0) / 2 > LONGEST_HEADLINE
                ? 'title'
                : 'headline'
            }
            weight="bold"
            tone="navy"
            aria-live="polite"
            isCompact
            style={layout.shrink}>
            {figure}
            {margin && (
              <AppText weight="medium" tone="navy" isCompact>
                {margin}
              </AppText>
            )}
          </AppText>
          <Icon name="down" tone="teal" size={16} />
        </View>
      ) : (
        <>
          <AppText size="caption" tone="muted" isCompact>
            {name}
          </AppText>
          <AppText testID="perimeter" weight="bold" isCompact>
            {text}
          </AppText>
        </>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  figure: {maxWidth: '100%', justifyContent: 'center'},
  close: {gap: 2},
});

export default FigureButton;
