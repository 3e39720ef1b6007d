import {StyleSheet, View} from 'react-native';
import {editDraft} from '../../redux/actions/draft';
import {copy} from '../../redux/actions/notices';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectOutline, selectUnits} from '../../redux/selectors/draft';
import {switchType} from '../../services/measure/edits';
import {resultText, whatIsMissing} from '../../services/measure/summary';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Segmented from '../common/Segmented';
import {TARGET, layout} from '../common/theme';
import ToolCard from '../globe/ToolCard';
import AimFigures from './AimFigures';
import FigureButton from './FigureButton';

const SHAPE_TYPES = [
  {value: 'line', label: 'Line'},
  {value: 'area', label: 'Area'},
] as const;

const FigureCard = () => {
  const dispatch = useAppDispatch();
  const outline = useAppSelector(selectOutline);
  const units = useAppSelector(selectUnits);
  const {type, lengthM, areaM2, flaws} = outline;
  const missing = whatIsMissing(outline);
  const isLine = type === 'line';
  return (
    <ToolCard
      name="Measure"
      heading={
        <Segmented
          label="What to measure"
          options={SHAPE_TYPES}
          value={type}
          onChange={chosen => dispatch(editDraft(switchType(chosen)))}
          style={layout.fill}
        />
      }
      action={
        <IconButton
          icon="copy"
          label="Copy result"
          isDisabled={missing !== null}
          onPress={() => dispatch(copy(resultText(outline, units)))}
        />
      }>
      <View style={styles.figures}>
        {missing && (
          <AppText weight="medium" tone="navy" isCompact>
            {missing}
          </AppText>
        )}
        {areaM2 !== null && (
          <FigureButton name="Area" quantity="area" value={areaM2} isHeadline />
        )}
        {flaws.length > 0 && (
          <View role="alert" style={[layout.row, layout.fill]}>
            <Icon name="warning" tone="danger" />
            <AppText
              size="small"
              weight="medium"
              tone="danger"
              isCompact
              style={layout.fill}>
              No area: the outline crosses itself
            </AppText>
          </View>
        )}
        {!missing && (
          <FigureButton
            name={isLine ? 'Length' : 'Perimeter'}
            quantity="length"
            value={lengthM}
            isHeadline={isLine}
          />
        )}
      </View>
      <AimFigures />
    </ToolCard>
  );
};

const styles = StyleSheet.create({
  figures: {
    minHeight: TARGET + 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 12,
    paddingTop: 4,
  },
});

export default FigureCard;
