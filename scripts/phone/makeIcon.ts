// Redraws the app icon for both platforms: npx tsx scripts/phone/makeIcon.ts
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';
import {PNG} from 'pngjs';

const {findChromium} = require('../chromium');

const VERTICES = [
  [-14, 10],
  [-1, -10],
  [15, 4],
];

const measuredLine = (color: string, extra: number) => `
  <polyline points="${VERTICES.join(' ')}" fill="none" stroke="${color}" stroke-width="${2.6 + 2 * extra}"/>
  ${VERTICES.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="${3.6 + extra}" fill="${color}"/>`).join('')}`;

// The lines are cut out of the globe, so that Android can tint it as one shape.
const GLOBE = `
  <mask id="cuts">
    <circle r="25" fill="#fff"/>
    <g fill="none" stroke="#bbb" stroke-width="1">
      <ellipse rx="12" ry="25"/>
      <path d="M0-25V25M-25 0H25M-21-15Q0-9 21-15M-21 15Q0 9 21 15"/>
    </g>
    ${measuredLine('#fff', 1.2)}
    ${measuredLine('#000', 0)}
    ${VERTICES.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="1.5" fill="#fff"/>`).join('')}
  </mask>
  <circle r="25" fill="#fff" mask="url(#cuts)"/>`;

const ground = (cornerRadius: number) => `
  <linearGradient id="sea" x2="1" y2="1">
    <stop stop-color="#028391"/><stop offset="1" stop-color="#055083"/>
  </linearGradient>
  <rect x="-36" y="-36" width="72" height="72" rx="${cornerRadius}" fill="url(#sea)"/>`;

const ANDROID = 'android/app/src/main/res/mipmap-xxxhdpi';
const ICONS = [
  {
    file: 'ios/FieldGlobe/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    pixels: 1024,
    span: 72,
    art: ground(0) + GLOBE,
  },
  {
    file: `${ANDROID}/ic_launcher.png`,
    pixels: 192,
    span: 80,
    art: ground(16) + GLOBE,
  },
  {
    file: `${ANDROID}/ic_launcher_foreground.png`,
    pixels: 432,
    span: 108,
    art: GLOBE,
  },
];

const main = async () => {
  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  for (const {file, pixels, span, art} of ICONS) {
    const page = await browser.newPage({
      viewport: {width: pixels, height: pixels},
    });
    await page.setContent(
      `<svg style="position:fixed;inset:0" viewBox="${-span / 2} ${-span / 2} ${span} ${span}">${art}</svg>`,
    );
    const image = PNG.sync.read(await page.screenshot({omitBackground: true}));
    // The App Store refuses an icon with an alpha channel.
    const colorType = file.startsWith('ios') ? 2 : 6;
    writeFileSync(
      path.join(__dirname, '../..', file),
      PNG.sync.write(image, {colorType}),
    );
  }
  await browser.close();
};

main();
