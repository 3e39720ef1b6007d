import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {
  selectIsWalking,
  selectOutline,
  selectWalkFigures,
} from '../../redux/selectors/draft';
import {whatIsMissing} from '../../services/measure/summary';
import AppText from '../common/AppText';
import {TARGET} from '../common/theme';
import FigureButton from './FigureButton';
import FlawWarning from './FlawWarning';

const prompt = (text: string) => (
  <AppText weight="medium" tone="navy" isCompact>
    {text}
  </AppText>
);

const DraftFigures = () => {
  const outline = useAppSelector(selectOutline);
  const isAboutToWalk = useAppSelector(state => state.walk.phase === 'ready');
  const {isArea, lengthM, areaM2, areaMarginM2, flaws} = outline;
  const missing = whatIsMissing(outline);
  return missing ? (
    prompt(isAboutToWalk ? 'Go to where you will begin' : missing)
  ) : (
    <>
      {areaM2 !== null && (
        <FigureButton
          name="Area"
          quantity="area"
          value={areaM2}
          marginM2={areaMarginM2}
          isHeadline
        />
      )}
      {flaws.length > 0 && <FlawWarning flaw={flaws[0]} />}
      <FigureButton
        name={isArea ? 'Perimeter' : 'Length'}
        quantity="length"
        value={lengthM}
        isHeadline={!isArea}
      />
    </>
  );
};

const WalkFigures = () => {
  const {lengthM, areaM2} = useAppSelector(selectWalkFigures);
  return (
    <>
      {areaM2 !== null && (
        <FigureButton
          name="Area so far"
          quantity="area"
          value={areaM2}
          isHeadline
        />
      )}
      <FigureButton
        name="Walked"
        quantity="length"
        value={lengthM}
        isHeadline={areaM2 === null}
      />
    </>
  );
};

const CardFigures = () => (
  <View style={styles.figures}>
    {useAppSelector(selectIsWalking) ? <WalkFigures /> : <DraftFigures />}
  </View>
);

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

export default CardFigures;
