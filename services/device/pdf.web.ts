import {fromByteArray} from 'base64-js';
import type {jsPDF} from 'jspdf';
import {FONTS, type PageText, type PrintedPage} from '../../models/page';
import {element, markupText, type Markup} from '../../utils/markup';
import {isPlain, pageSvg, placing, shareBefore} from '../../utils/pageSvg';
import {fetchBundled} from './browser/bundled.web';

const PIXELS_PER_PT = 8;

const embedFont = async (pdf: jsPDF, font: string): Promise<void> => {
  const file = await (await fetchBundled(`fonts/${font}.ttf`)).arrayBuffer();
  pdf.addFileToVFS(font, fromByteArray(new Uint8Array(file)));
  pdf.addFont(font, font, 'normal');
};

/** The browser's own fonts cover every script, but only as a picture. */
const painted = (line: PageText): Markup => {
  const em = line.size * PIXELS_PER_PT;
  const font = `${em}px ${line.font}, sans-serif`;
  const canvas = document.createElement('canvas');
  const pen = Object.assign(canvas.getContext('2d')!, {font});
  canvas.width = Math.ceil(pen.measureText(line.text).width) + 1;
  canvas.height = 2 * em;
  Object.assign(pen, {font, fillStyle: line.color});
  pen.fillText(line.text, 0, 1.4 * em);
  const width = canvas.width / PIXELS_PER_PT;
  return element('image', {
    href: canvas.toDataURL(),
    transform: placing(line),
    x: -width * shareBefore(line),
    y: -1.4 * line.size,
    width,
    height: 2 * line.size,
  });
};

/** Unseen letters that stand for a painted line, so that it can be found and copied. */
const addWording = (pdf: jsPDF, line: PageText): void => {
  const utf16 = line.text.replace(/[^]/g, unit =>
    unit.charCodeAt(0).toString(16).padStart(4, '0'),
  );
  const standIn = 'x'.repeat(line.text.length);
  pdf.setFont(line.font, 'normal').setFontSize(line.size);
  const x = line.x - pdf.getTextWidth(standIn) * shareBefore(line);
  // jsPDF's way for plug-ins to add operators, which its types leave out.
  const {write} = pdf.internal as unknown as {write(operators: string): void};
  pdf.saveGraphicsState();
  write(`/Span <</ActualText <feff${utf16}>>> BDC`);
  pdf.text(standIn, x, line.y, {renderingMode: 'invisible'});
  write('EMC');
  pdf.restoreGraphicsState();
};

const drawPage = async (pdf: jsPDF, page: PrintedPage): Promise<void> => {
  const {svg2pdf} = await import('svg2pdf.js');
  const others = page.texts.filter(line => !isPlain(line));
  const holder = document.createElement('div');
  holder.innerHTML = markupText(
    pageSvg({
      size: page.size,
      shapes: [...page.shapes, ...others.map(painted)],
      texts: page.texts.filter(isPlain),
    }),
  );
  await svg2pdf(holder.children[0], pdf, page.size);
  others.forEach(line => addWording(pdf, line));
};

export const toPdf = async (
  pages: PrintedPage[],
  title: string,
): Promise<Uint8Array> => {
  const {width, height} = pages[0].size;
  const library = await import('jspdf');
  const pdf = new library.jsPDF({
    unit: 'pt',
    format: [width, height],
    orientation: width > height ? 'landscape' : 'portrait',
    putOnlyUsedFonts: true,
    compress: true,
  }).setProperties({title});
  await Promise.all(FONTS.map(font => embedFont(pdf, font)));
  for (const page of pages) {
    await drawPage(page === pages[0] ? pdf : pdf.addPage(), page);
  }
  return new Uint8Array(pdf.output('arraybuffer'));
};
