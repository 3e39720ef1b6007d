import type {Quantity} from '../../models/measurement';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectUnits} from '../../redux/selectors/draft';
import type {Figures} from '../../services/measure/outline';
import {formatFigure} from '../../services/measure/units';
import FactRow from '../common/FactRow';

interface Props {
  figures: Figures;
  onPress?(quantity: Quantity, value: number): void;
}

const FigureRows = ({figures, onPress}: Props) => {
  const units = useAppSelector(selectUnits);
  const row = (label: string, quantity: Quantity, value: number | null) =>
    value !== null && (
      <FactRow
        label={label}
        value={formatFigure(quantity, value, units)}
        onPress={onPress && (() => onPress(quantity, value))}
      />
    );
  return (
    <>
      {figures.selfIntersects && (
        <FactRow label="Area" value="None: the outline crosses itself" />
      )}
      {row('Area (sphere)', 'area', figures.areaM2)}
      {row('Area (WGS84 ellipsoid)', 'area', figures.ellipsoidAreaM2)}
      {row(
        figures.isArea ? 'Perimeter' : 'Length (geodesic)',
        'length',
        figures.lengthM,
      )}
    </>
  );
};

export default FigureRows;
