import {fromByteArray} from 'base64-js';
import type {jsPDF} from 'jspdf';
import {fetchBundled} from './browser/bundled.web';
import {TITLE_COLOR, titleSizePt} from './pdfTitle';
import type {PdfPage} from './types';

const FONT = 'Rubik-Bold';
const PIXELS_PER_PT = 4;

// jsPDF sets glyphs one by one from the left, which suits only these.
const SIMPLE_SCRIPTS = /^[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Common}]*$/u;

const embedFont = async (pdf: jsPDF): Promise<void> => {
  const font = await (await fetchBundled(`fonts/${FONT}.ttf`)).arrayBuffer();
  pdf.addFileToVFS(FONT, fromByteArray(new Uint8Array(font)));
  pdf.addFont(FONT, FONT, 'normal');
  pdf.setFont(FONT);
};

const canSet = (pdf: jsPDF, text: string): boolean =>
  SIMPLE_SCRIPTS.test(text) &&
  Array.from(text).every(char =>
    pdf.getFont().metadata.characterToGlyph(char.codePointAt(0)),
  );

const setTitle = (pdf: jsPDF, page: PdfPage): void => {
  pdf
    .setFontSize(titleSizePt(page, pdf.getStringUnitWidth(page.title)))
    .setTextColor(TITLE_COLOR)
    .text(page.title, page.widthPt / 2, page.titleBandPt / 2, {
      align: 'center',
      baseline: 'middle',
    });
};

/** The browser's own fonts cover every script, but only as a picture. */
const paintTitle = (pdf: jsPDF, page: PdfPage): void => {
  const canvas = document.createElement('canvas');
  canvas.width = page.widthPt * PIXELS_PER_PT;
  canvas.height = page.titleBandPt * PIXELS_PER_PT;
  const pen = canvas.getContext('2d')!;
  const fontOf = (pixels: number) => `${pixels}px ${FONT}, sans-serif`;
  pen.font = fontOf(100);
  const widthEm = pen.measureText(page.title).width / 100;
  pen.font = fontOf(titleSizePt(page, widthEm) * PIXELS_PER_PT);
  pen.fillStyle = TITLE_COLOR;
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  pen.fillText(page.title, canvas.width / 2, canvas.height / 2);
  pdf.addImage(
    canvas,
    'PNG',
    0,
    0,
    page.widthPt,
    page.titleBandPt,
    'title',
    'FAST',
  );
};

export const imageToPdf = async (page: PdfPage): Promise<Uint8Array> => {
  const {widthPt, heightPt, title} = page;
  const library = await import('jspdf');
  const pdf = new library.jsPDF({
    unit: 'pt',
    format: [widthPt, heightPt],
    orientation: widthPt > heightPt ? 'landscape' : 'portrait',
    putOnlyUsedFonts: true,
  });
  pdf.addImage(page.png, 'PNG', 0, 0, widthPt, heightPt, 'map', 'FAST');
  if (title) {
    pdf.setProperties({title});
    await embedFont(pdf);
    (canSet(pdf, title) ? setTitle : paintTitle)(pdf, page);
  }
  return new Uint8Array(pdf.output('arraybuffer'));
};
