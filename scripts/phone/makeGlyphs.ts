// Rewrites assets/glyphs from the font: npx tsx scripts/phone/makeGlyphs.ts
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import opentype from 'opentype.js';
import {
  encodeGlyphRange,
  type Glyph,
} from '../../services/device/phone/glyphRange';

const FONT = 'Rubik-Medium';

// The map engines expect these, all in pixels.
const EM = 24;
const BORDER = 3;
const FIELD_RADIUS = 8;
const ASCENT = 26;
const VALUE_AT_EDGE = 191;

const CURVE_STEPS = 8;

interface Point {
  x: number;
  y: number;
}
type Segment = [Point, Point];

/** TrueType outlines are lines and quadratic curves. */
const flatten = (commands: opentype.PathCommand[]): Segment[] => {
  const rings: Point[][] = [];
  for (const command of commands) {
    const ring = rings[rings.length - 1];
    if (command.type === 'M') {
      rings.push([command]);
    } else if (command.type === 'L') {
      ring.push(command);
    } else if (command.type === 'Q') {
      const from = ring[ring.length - 1];
      for (let step = 1; step <= CURVE_STEPS; step++) {
        const t = step / CURVE_STEPS;
        const along = (a: number, b: number, c: number) =>
          (1 - t) ** 2 * a + 2 * t * (1 - t) * b + t ** 2 * c;
        ring.push({
          x: along(from.x, command.x1, command.x),
          y: along(from.y, command.y1, command.y),
        });
      }
    }
  }
  return rings.flatMap(ring =>
    ring.map((point, i): Segment => [point, ring[(i + 1) % ring.length]]),
  );
};

/** Positive inside the outline. */
const signedDistance = (outline: Segment[], x: number, y: number): number => {
  let nearest = Infinity;
  let winding = 0;
  for (const [a, b] of outline) {
    const dx = b.x - a.x;
    const dy = b.y - a.y;
    const share = ((x - a.x) * dx + (y - a.y) * dy) / (dx * dx + dy * dy || 1);
    const t = Math.min(1, Math.max(0, share));
    nearest = Math.min(nearest, Math.hypot(a.x + t * dx - x, a.y + t * dy - y));
    if (a.y <= y !== b.y <= y && x < a.x + ((y - a.y) / dy) * dx) {
      winding += Math.sign(dy);
    }
  }
  return winding === 0 ? -nearest : nearest;
};

const assets = path.join(__dirname, '../../assets');
const font = opentype.loadSync(path.join(assets, `fonts/${FONT}.ttf`));

const drawGlyph = (id: number): Glyph => {
  const glyph = font.charToGlyph(String.fromCharCode(id));
  const shape = glyph.getPath(0, 0, EM);
  const outline = flatten(shape.commands);
  const {x1, y1, x2, y2} = shape.getBoundingBox();
  const [left, top, right, bottom] = [x1, y1, x2, y2].map(Math.round);
  const field = [];
  for (let y = top - BORDER; y < bottom + BORDER; y++) {
    for (let x = left - BORDER; x < right + BORDER; x++) {
      field.push(
        VALUE_AT_EDGE +
          (256 * signedDistance(outline, x + 0.5, y + 0.5)) / FIELD_RADIUS,
      );
    }
  }
  return {
    id,
    bitmap: new Uint8Array(new Uint8ClampedArray(field)),
    width: right - left,
    height: bottom - top,
    left,
    top: -top - ASCENT,
    advance: Math.round(((glyph.advanceWidth ?? 0) * EM) / font.unitsPerEm),
  };
};

const folder = path.join(assets, 'glyphs', FONT);
rmSync(folder, {recursive: true, force: true});
mkdirSync(folder, {recursive: true});
for (let first = 0; first < 0x10000; first += 256) {
  const glyphs = Array.from({length: 256}, (_, offset) => first + offset)
    .filter(id => font.charToGlyphIndex(String.fromCharCode(id)) > 0)
    .map(drawGlyph);
  if (glyphs.length > 0) {
    const range = `${first}-${first + 255}`;
    writeFileSync(
      path.join(folder, `${range}.pbf`),
      encodeGlyphRange(FONT, range, glyphs),
    );
  }
}
