import {useSensors} from '../../context/SensorContext';
import {useLivePart} from '../../context/useLiveValue';
import type {LonLat} from '../../models/geo';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectUnits} from '../../redux/selectors/draft';
import {createEdge} from '../../services/measure/edge';
import {
  formatAccuracy,
  formatDistance,
  windOf,
} from '../../services/measure/units';

/** "±4 m", or null with no fresh fix. */
export const useAccuracyText = (): string | null => {
  const units = useAppSelector(selectUnits);
  return useLivePart(
    useSensors().fix,
    fix => fix && formatAccuracy(fix.accuracyM, units),
  );
};

/** "43 m NE of you", or null with no fresh fix. */
export const useWayTo = (position: LonLat | null): string | null => {
  const units = useAppSelector(selectUnits);
  return useLivePart(useSensors().fix, fix => {
    const way = fix && position && createEdge([fix.lon, fix.lat], position);
    return (
      way &&
      (way.lengthM < 1
        ? 'where you stand'
        : `${formatDistance(way.lengthM, units)} ${windOf(way.bearing)} of you`)
    );
  });
};
