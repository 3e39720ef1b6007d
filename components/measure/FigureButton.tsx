import {Pressable, StyleSheet, View} from 'react-native';
import type {Quantity} from '../../models/measurement';
import {chooseUnit} from '../../redux/actions/draft';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectUnits} from '../../redux/selectors/draft';
import {formatFigure} from '../../services/measure/units';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import {layout, pressable} from '../common/theme';

interface Props {
  name: string;
  quantity: Quantity;
  value: number;
  isHeadline?: boolean;
}

const LONGEST_HEADLINE = 12;

/** A figure that offers its units when it is tapped. */
const FigureButton = ({name, quantity, value, isHeadline}: Props) => {
  const dispatch = useAppDispatch();
  const text = formatFigure(quantity, value, useAppSelector(selectUnits));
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
            size={text.length > LONGEST_HEADLINE ? 'title' : 'headline'}
            weight="bold"
            tone="navy"
            aria-live="polite"
            isCompact
            style={layout.shrink}>
            {text}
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
