import {StyleSheet, View} from 'react-native';
import type {Layer} from '../../models/layer';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectUnits} from '../../redux/selectors/draft';
import {headlineOf} from '../../services/measure/summary';
import {counted} from '../../utils/numbers';
import AppText from '../common/AppText';
import Swatch from '../common/Swatch';
import {layout} from '../common/theme';
import LayerRemarks from './LayerRemarks';

interface Props {
  layer: Layer;
}

const DRAWN_IN_LAYER_COLOR = ['features', 'vectorTiles', 'measurement'];

const LayerTitle = ({layer}: Props) => {
  const {id, name, style, content, facts, featureCount} = layer;
  const measurement = useAppSelector(state => state.layers.measurements[id]);
  const units = useAppSelector(selectUnits);
  const count =
    featureCount === null ? '' : `${counted(featureCount, 'feature')} · `;
  return (
    <View style={styles.title}>
      <View style={[layout.row, styles.line]}>
        <View style={[layout.row, layout.shrink]}>
          {style.legend.length === 0 &&
            DRAWN_IN_LAYER_COLOR.includes(content.type) && (
              <Swatch color={style.color} />
            )}
          <AppText
            testID="layer-name"
            weight="medium"
            tone="navy"
            numberOfLines={2}
            style={layout.shrink}>
            {name}
          </AppText>
        </View>
        {measurement ? (
          <AppText size="small" weight="bold" tone="navy">
            {headlineOf(measurement, units)}
          </AppText>
        ) : (
          <AppText size="caption" style={layout.shrink}>
            {count + facts.format}
          </AppText>
        )}
      </View>
      <LayerRemarks layer={layer} />
    </View>
  );
};

const styles = StyleSheet.create({
  title: {gap: 4, paddingTop: 7, paddingRight: 10},
  line: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2},
});

export default LayerTitle;
