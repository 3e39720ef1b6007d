import {toByteArray} from 'base64-js';
import {captureRef} from 'react-native-view-shot';
import type {PrintedPage} from '../../models/page';

/** A phone pictures the view that shows the page at its full size. */
export const toPng = async (
  _page: PrintedPage,
  view: Parameters<typeof captureRef>[0],
): Promise<Uint8Array> => {
  const base64 = await captureRef(view, {
    format: 'png',
    result: 'base64',
    useRenderInContext: true,
  });
  return toByteArray(base64.replace(/\s/g, ''));
};
