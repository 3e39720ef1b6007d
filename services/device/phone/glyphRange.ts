import {PbfWriter} from 'pbf';

export interface Glyph {
  id: number;
  /** A signed distance field, with a 3-pixel border round `width` by `height`. */
  bitmap: Uint8Array;
  width: number;
  height: number;
  left: number;
  top: number;
  advance: number;
}

const writeGlyph = (glyph: Glyph, pbf: PbfWriter): void => {
  pbf.writeVarintField(1, glyph.id);
  pbf.writeBytesField(2, glyph.bitmap);
  pbf.writeVarintField(3, glyph.width);
  pbf.writeVarintField(4, glyph.height);
  pbf.writeSVarintField(5, glyph.left);
  pbf.writeSVarintField(6, glyph.top);
  pbf.writeVarintField(7, glyph.advance);
};

/** One file in the glyph format of Mapbox styles. */
export const encodeGlyphRange = (
  font: string,
  range: string,
  glyphs: Glyph[],
): Uint8Array => {
  const pbf = new PbfWriter();
  const writeStack = () => {
    pbf.writeStringField(1, font);
    pbf.writeStringField(2, range);
    glyphs.forEach(glyph => pbf.writeMessage(3, writeGlyph, glyph));
  };
  pbf.writeMessage(1, writeStack, null);
  return pbf.finish();
};
