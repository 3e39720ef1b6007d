import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectMovingVertex, selectUnits} from '../../redux/selectors/draft';
import {selectDraftRemarks} from '../../redux/selectors/draftRemarks';
import {formatBearing, formatFigure} from '../../services/measure/units';
import StatusLine from './StatusLine';
import {useAim} from './useAim';

/** The only part of the card that renders while the map moves. */
const AimFigures = () => {
  const aim = useAim();
  const units = useAppSelector(selectUnits);
  const remarks = useAppSelector(selectDraftRemarks);
  const isMoving = useAppSelector(selectMovingVertex) !== null;
  const leg = aim?.legs[0];
  const snapped = aim?.isSnapped && 'Snapped';
  return leg ? (
    <StatusLine
      tone="tealText"
      parts={[
        !isMoving &&
          `+${formatFigure('length', leg.lengthM, units)} at ${formatBearing(leg.bearing)}`,
        aim.areaM2 === null
          ? `Total ${formatFigure('length', aim.lengthM, units)}`
          : `Area ${formatFigure('area', aim.areaM2, units)}`,
        snapped,
      ]}
    />
  ) : (
    <StatusLine
      parts={
        isMoving ? ['Move the map, then press Place'] : [...remarks, snapped]
      }
    />
  );
};

export default AimFigures;
