import {useEffect} from 'react';
import {useLive, useLiveValue} from '../../context/LiveContext';
import {scaleAt} from '../../services/measure/scaleBar';
import {coalesce} from '../../utils/coalesce';

/** Asks the engine, since a zoom level means different scales on the two globes. */
export const useMapScale = (): void => {
  const live = useLive();
  const map = useLiveValue(live.map);
  const {width, height} = useLiveValue(live.mapSize);
  useEffect(() => {
    if (map) {
      const measure = coalesce(async () =>
        live.scale.set(
          await scaleAt(map, [width / 2, height / 2]).catch(() => null),
        ),
      );
      measure();
      return live.viewpoint.subscribe(measure);
    }
  }, [live, map, width, height]);
};
