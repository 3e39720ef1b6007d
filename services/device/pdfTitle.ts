import type {PdfPage} from './types';

export const TITLE_COLOR = '#071952';

/** As large as the band admits, and smaller where one line would not fit. */
export const titleSizePt = (
  {widthPt, titleBandPt}: PdfPage,
  titleWidthEm: number,
): number => Math.min(titleBandPt * 0.45, (widthPt * 0.92) / titleWidthEm);
