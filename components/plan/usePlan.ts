import {useCallback, useState} from 'react';
import {PixelRatio} from 'react-native';
import type {Size} from '../../models/geo';
import type {MapHandle} from '../../models/mapHandle';
import type {Plot} from '../../models/plot';
import {findNearestTown} from '../../redux/actions/basemaps';
import {pictureMap} from '../../redux/actions/pictureMap';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {useLoaded} from '../../redux/hooks/useLoaded';
import {selectUnits} from '../../redux/selectors/draft';
import type {AppDispatch} from '../../redux/store/createStore';
import {groundScale} from '../../services/geometry/camera';
import type {PlanFrame} from '../../services/plan/planFrame';
import {throwIfCancelled} from '../../utils/errors';
import {newId} from '../../utils/ids';
import {createLiveValue} from '../../utils/liveValue';
import type {HiddenMapProps} from './HiddenMap';

/** Even a coarse screen gives the basemap this many pixels to the point. */
const LEAST_DENSITY = 2;

const pictureOf = (
  {box, viewpoint}: PlanFrame,
  mount: (map: HiddenMapProps) => void,
  signal: AbortSignal,
) => {
  const enlargement = Math.max(1, LEAST_DENSITY / PixelRatio.get());
  const size = {
    width: box.width * enlargement,
    height: box.height * enlargement,
  };
  const start = {...viewpoint, zoom: viewpoint.zoom + Math.log2(enlargement)};
  const map = createLiveValue<MapHandle | null>(null);
  const isDrawn = createLiveValue(false);
  mount({id: newId(), size, start, onReady: map.set, onDrawn: isDrawn.set});
  const snapshot = async () => {
    const uri = await map.get()?.snapshot();
    const scale = groundScale(start.lat, start.zoom);
    return {images: uri ? [{uri, from: 0}] : [], size, scale, viewpoint: start};
  };
  return pictureMap([isDrawn], snapshot, signal);
};

/** Lays out a plan and pictures its basemap, for which the screen must show `hiddenMap`. */
export const usePlan = (plots: Plot[], paper: Size) => {
  const units = useAppSelector(selectUnits);
  const [hiddenMap, setHiddenMap] = useState<HiddenMapProps>();
  const load = useCallback(
    (signal: AbortSignal) => async (dispatch: AppDispatch) => {
      const {layOutPlan} = await import('../../services/plan/layOutPlan');
      const layout = await layOutPlan(plots, paper, units);
      throwIfCancelled(signal);
      const {lon, lat} = layout.frame.viewpoint;
      const [picture, town] = await Promise.all([
        dispatch(pictureOf(layout.frame, setHiddenMap, signal)),
        dispatch(findNearestTown([lon, lat])).catch(() => null),
      ]);
      return {...layout, picture, town};
    },
    [plots, paper, units],
  );
  const plan = useLoaded(load);
  return {plan, hiddenMap: plan.isLoading ? hiddenMap : undefined};
};
