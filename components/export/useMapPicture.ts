import {useCamera} from '../../context/CameraContext';
import type {Credit} from '../../models/credit';
import {reporting} from '../../redux/actions/notices';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {selectCredits} from '../../redux/selectors/scene';

/** Paper has no links, so their addresses are written out. */
const inPrint = ({label, url}: Credit): string =>
  url ? `${label} (${url.replace(/^https:\/\/www\.|\/$/g, '')})` : label;

/** Pictures the map while it is still on screen. Gives true if that worked. */
export const useMapPicture = (): (() => Promise<boolean | undefined>) => {
  const dispatch = useAppDispatch();
  const camera = useCamera();
  return () =>
    dispatch(
      reporting('Could not picture the map', async (_dispatch, getState) => {
        const map = camera.map.get();
        const scale = camera.scale.get();
        if (!map || !scale) {
          throw new Error('The map has not been drawn yet.');
        }
        const divider = getState().map.view.swipe.pos;
        const {left3d, rightMap, right3d} = camera.panes;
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
        camera.picture.set({
          images,
          scale,
          size: camera.mapSize.get(),
          credits: selectCredits(getState()).map(inPrint).join(' · '),
        });
        return true;
      }),
    );
};
