import {toByteArray} from 'base64-js';
import type {PrintedPage} from '../../models/page';
import {markupText} from '../../utils/markup';
import {pageSvg} from '../../utils/pageSvg';

const LEAST_DENSITY = 2;

export const toPng = async (
  page: PrintedPage,
  _view: unknown,
): Promise<Uint8Array> => {
  const {Canvg} = await import('canvg');
  const density = Math.max(LEAST_DENSITY, devicePixelRatio);
  const svg = pageSvg(page);
  svg.attributes.width = Math.round(page.size.width * density);
  svg.attributes.height = Math.round(page.size.height * density);
  const canvas = document.createElement('canvas');
  await Canvg.fromString(canvas.getContext('2d')!, markupText(svg)).render();
  return toByteArray(canvas.toDataURL().split(',')[1]);
};
