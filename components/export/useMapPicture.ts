import {useLive} from '../../context/LiveContext';
import {reporting} from '../../redux/actions/notices';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {selectCredits} from '../../redux/selectors/scene';

/** Pictures the map while it is still on screen. Gives true if that worked. */
export const useMapPicture = (): (() => Promise<boolean | undefined>) => {
  const dispatch = useAppDispatch();
  const live = useLive();
  return () =>
    dispatch(
      reporting('Could not picture the map', async (_dispatch, getState) => {
        const map = live.map.get();
        const scale = live.scale.get();
        if (!map || !scale) {
          throw new Error('The map has not been drawn yet.');
        }
        const divider = getState().map.view.swipe.pos;
        const {left3d, rightMap, right3d} = live.panes;
        const images = [];
        for (const [pane, from] of [
          [map, 0],
          [left3d, 0],
          [rightMap, divider],
          [right3d, divider],
        ] as const) {
          if (pane) {
            images.push({uri: await pane.snapshot(), from});
          }
        }
        live.picture.set({
          images,
          scale,
          size: live.mapSize.get(),
          credits: selectCredits(getState()),
        });
        return true;
      }),
    );
};
