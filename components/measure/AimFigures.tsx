import {StyleSheet} from 'react-native';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {
  selectDraft,
  selectEditedLayer,
  selectMovingVertex,
  selectUnits,
} from '../../redux/selectors/draft';
import {formatBearing, formatFigure} from '../../services/measure/units';
import {counted} from '../../utils/numbers';
import AppText from '../common/AppText';
import {useAim} from './useAim';

/** The card's last line, and the only part of it that renders while the map moves. */
const AimFigures = () => {
  const aim = useAim();
  const units = useAppSelector(selectUnits);
  const [vertices] = useAppSelector(selectDraft).rings;
  const isMoving = useAppSelector(selectMovingVertex) !== null;
  const edited = useAppSelector(selectEditedLayer)?.name;

  const leg = aim?.legs[0];
  const count =
    vertices.length > 0
      ? counted(vertices.length, 'point')
      : 'or aim the crosshair and press Add';
  const parts = leg
    ? [
        !isMoving &&
          `+${formatFigure('length', leg.lengthM, units)} at ${formatBearing(leg.bearing)}`,
        aim.areaM2 === null
          ? `Total ${formatFigure('length', aim.lengthM, units)}`
          : `Area ${formatFigure('area', aim.areaM2, units)}`,
      ]
    : [
        isMoving ? 'Move the map, then press Place' : count,
        !isMoving && edited && `Editing ${edited}`,
      ];

  return (
    <AppText
      testID="aim"
      size="small"
      weight={leg ? 'medium' : 'regular'}
      tone={leg ? 'tealText' : 'muted'}
      numberOfLines={2}
      isCompact
      style={styles.line}>
      {[...parts, aim?.isSnapped && 'Snapped'].filter(Boolean).join(' · ')}
    </AppText>
  );
};

const styles = StyleSheet.create({
  line: {paddingHorizontal: 12, paddingBottom: 8},
});

export default AimFigures;
