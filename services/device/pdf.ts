import escapeHtml from 'escape-html';
import {generatePDF} from 'react-native-html-to-pdf';
import {TITLE_COLOR, titleSizePt} from './pdfTitle';
import {fromBase64, toBase64} from './phone/base64';
import {removeIfPresent} from './phone/disk';
import {createQueue} from './phone/queue';
import type {PdfPage} from './types';

/** Errs on the wide side, since text cannot be measured before printing. */
const roughWidthEm = (text: string): number =>
  Array.from(text).reduce(
    (sum, char) => sum + (/[ -?a-ln-vx-z]/.test(char) ? 0.68 : 1),
    0,
  );

// The two platforms print CSS lengths at different scales, so all is relative
// to the page's width. A point less in height keeps rounding from adding a page.
const pageHtml = (page: PdfPage): string => `<!doctype html>
<meta charset="utf-8">
<style>
  @font-face {font-family: Title; src: url(fonts/Rubik-Bold.ttf), url(bundled/fonts/Rubik-Bold.ttf); font-weight: bold; font-display: swap}
  @page {margin: 0}
  body {margin: 0}
  div {position: relative; overflow: hidden; padding-top: ${(100 * (page.heightPt - 1)) / page.widthPt}%}
  img, svg {position: absolute; top: 0; width: 100%}
</style>
<div>
  <img src="data:image/png;base64,${toBase64(page.png)}">
  <svg viewBox="0 0 ${page.widthPt} ${page.titleBandPt}">
    <text x="50%" y="50%" text-anchor="middle" dominant-baseline="central"
      font-family="Title, sans-serif" font-weight="bold" fill="${TITLE_COLOR}"
      font-size="${titleSizePt(page, roughWidthEm(page.title))}">${escapeHtml(page.title)}</text>
  </svg>
</div>`;

const print = async (page: PdfPage): Promise<Uint8Array> => {
  // Android takes whole points only.
  const widthPt = Math.round(page.widthPt);
  const heightPt = Math.round(page.heightPt);
  const {base64, filePath} = await generatePDF({
    html: pageHtml({...page, widthPt, heightPt}),
    width: widthPt,
    height: heightPt,
    padding: 0,
    bgColor: '#FFFFFF',
    base64: true,
    // iOS ignores this and starts from the app bundle.
    baseURL: 'file:///android_asset/',
  });
  await removeIfPresent(filePath);
  if (!base64) {
    throw new Error('The PDF could not be made. Try a PNG instead.');
  }
  return fromBase64(base64);
};

const inTurn = createQueue();

/** One at a time, since the library cannot overlap its calls. */
export const imageToPdf = (page: PdfPage): Promise<Uint8Array> =>
  inTurn(() => print(page));
