import {generatePDF} from 'react-native-html-to-pdf';
import {FONTS, type PrintedPage} from '../../models/page';
import {markupText} from '../../utils/markup';
import {pageSvg} from '../../utils/pageSvg';
import {fromBase64} from './phone/base64';
import {removeIfPresent} from './phone/disk';
import {createQueue} from './phone/queue';

const fontFace = (font: string): string =>
  `@font-face {font-family: ${font}; src: url(fonts/${font}.ttf), url(bundled/fonts/${font}.ttf); font-display: swap}`;

// The two platforms print CSS lengths at different scales, so all is relative to the
// page's width. Its empty last points are left off, or rounding would add blank pages.
const htmlOf = (pages: PrintedPage[], title: string): string => {
  const {width, height} = pages[0].size;
  return `<!doctype html>
<meta charset="utf-8">
<title>${markupText(title)}</title>
<style>
  ${FONTS.map(fontFace).join('\n')}
  @page {margin: 0}
  body {margin: 0}
  div {position: relative; overflow: hidden; padding-top: ${(100 * (height - 8)) / width}%}
  div + div {page-break-before: always}
  svg {position: absolute; top: 0; width: 100%; height: auto; text-rendering: geometricPrecision; font-variant-ligatures: none}
</style>
${pages.map(page => `<div>${markupText(pageSvg(page))}</div>`).join('')}`;
};

const print = async (
  pages: PrintedPage[],
  title: string,
): Promise<Uint8Array> => {
  const {base64, filePath} = await generatePDF({
    html: htmlOf(pages, title),
    ...pages[0].size,
    padding: 0,
    bgColor: '#FFFFFF',
    base64: true,
    // iOS ignores this and starts from the app bundle.
    baseURL: 'file:///android_asset/',
  });
  await removeIfPresent(filePath);
  if (!base64) {
    throw new Error('The PDF could not be made. Try again.');
  }
  return fromBase64(base64);
};

const inTurn = createQueue();

/** One at a time, since the library cannot overlap its calls. */
export const toPdf = (
  pages: PrintedPage[],
  title: string,
): Promise<Uint8Array> => inTurn(() => print(pages, title));
