import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectUnits} from '../../redux/selectors/draft';
import type {Figures, Flaw} from '../../services/measure/outline';
import {FLAW_TEXTS} from '../../services/measure/summary';
import {formatArea, formatFigure} from '../../services/measure/units';
import FactRow from '../common/FactRow';

interface Props {
  figures: Figures & {flaws?: Flaw[]};
}

const FigureRows = ({figures}: Props) => {
  const units = useAppSelector(selectUnits);
  const {isArea, selfIntersects, lengthM, areaM2, areaMarginM2, flaws} =
    figures;
  return (
    <>
      {selfIntersects && (
        <FactRow
          label="Area"
          value={`None: ${FLAW_TEXTS[flaws?.[0].kind ?? 'crossing']}`}
        />
      )}
      {areaM2 !== null && (
        <FactRow label="Area" value={formatArea(areaM2, areaMarginM2, units)} />
      )}
      <FactRow
        label={isArea ? 'Perimeter' : 'Length'}
        value={formatFigure('length', lengthM, units)}
      />
    </>
  );
};

export default FigureRows;
