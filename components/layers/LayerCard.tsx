import {StyleSheet, View} from 'react-native';
import type {Layer} from '../../models/layer';
import {changeLayers, shiftLayer} from '../../redux/actions/layers';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import AppSlider from '../common/AppSlider';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import {colors, layout} from '../common/theme';
import LayerTitle from './LayerTitle';
import Legend from './Legend';
import {useLayerMenu} from './useLayerMenu';

interface Props {
  layer: Layer;
  isLifted: boolean;
  onGrab(): void;
}

/** How a screen reader's user reorders. */
const SHIFTS = [
  {name: 'raise', label: 'Move up'},
  {name: 'lower', label: 'Move down'},
];

const LayerCard = ({layer, isLifted, onGrab}: Props) => {
  const dispatch = useAppDispatch();
  const showMenu = useLayerMenu(layer);
  const {id, name, visible, opacity, style} = layer;
  const percent = Math.round(opacity * 100);
  return (
    <Card
      isTight
      testID="layer"
      style={[styles.card, isLifted && styles.lifted]}>
      <View style={layout.bar}>
        <IconButton
          testID="grip"
          icon="drag"
          label={`Drag ${name}`}
          tone="muted"
          onPressIn={onGrab}
          accessibilityActions={SHIFTS}
          onAccessibilityAction={event =>
            dispatch(
              shiftLayer(id, event.nativeEvent.actionName === 'raise' ? 1 : -1),
            )
          }
        />
        <View style={layout.fill}>
          <LayerTitle layer={layer} />
          <View style={layout.bar}>
            <AppText size="caption" tone="muted" style={styles.opacity}>
              Opacity {percent}%
            </AppText>
            <AppSlider
              label={`Opacity of ${name}`}
              value={percent}
              maximumValue={100}
              step={5}
              onSlidingComplete={value =>
                dispatch(changeLayers({id, opacity: value / 100}))
              }
            />
            <IconButton
              icon={visible ? 'shown' : 'hidden'}
              label={`Show ${name}`}
              isOn={visible}
              onPress={() => dispatch(changeLayers({id, visible: !visible}))}
            />
            <IconButton
              icon="more"
              label={`Menu for ${name}`}
              onPress={showMenu}
            />
          </View>
        </View>
      </View>
      {style.legend.length > 0 && (
        <View style={styles.legend}>
          <Legend items={style.legend} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: 6, paddingVertical: 0, paddingLeft: 0},
  lifted: {backgroundColor: colors.tealTint},
  opacity: {minWidth: 80},
  legend: {gap: 4, paddingHorizontal: 12, paddingBottom: 10},
});

export default LayerCard;
