import {StyleSheet, View} from 'react-native';
import type {Layer} from '../../models/layer';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectUnits} from '../../redux/selectors/draft';
import {headlineOf} from '../../services/measure/summary';
import {counted} from '../../utils/numbers';
import AppText from '../common/AppText';
import Swatch from '../common/Swatch';
import {layout} from '../common/theme';

interface Props {
  layer: Layer;
}

const DRAWN_IN_LAYER_COLOR = ['features', 'vectorTiles', 'measurement'];

const LayerTitle = ({
  layer: {id, name, style, content, facts, featureCount},
}: Props) => {
  const measurement = useAppSelector(state => state.layers.measurements[id]);
  const units = useAppSelector(selectUnits);
  const count =
    featureCount === null ? '' : `${counted(featureCount, 'feature')} · `;
  return (
    <View style={styles.title}>
      <AppText testID="layer-name" weight="bold" tone="navy" numberOfLines={2}>
        {name}
      </AppText>
      <View style={layout.row}>
        {style.legend.length === 0 &&
          DRAWN_IN_LAYER_COLOR.includes(content.type) && (
            <Swatch color={style.color} />
          )}
        <AppText
          size="small"
          weight={measurement ? 'medium' : 'regular'}
          style={layout.shrink}>
          {measurement ? headlineOf(measurement, units) : count + facts.format}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  title: {flex: 1, gap: 4, paddingVertical: 8},
});

export default LayerTitle;
