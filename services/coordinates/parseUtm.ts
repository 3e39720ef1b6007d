import type {LonLat} from '../../models/geo';
import {fromUtm} from './utm';

const METRES = String.raw`(\d+(?:\.\d+|,\d{1,3}(?!\d))?) ?M?`;
const UTM = new RegExp(
  String.raw`^(?:UTM:? ?)?(?:ZONE ?)?(\d{1,2}) ?(NORTH|SOUTH|[A-Z])?[ ,;]+(?:E:? ?)?(?=\d{5})${METRES} ?E?[ ,;]+(?:N:? ?)?${METRES} ?N?$`,
);
const BANDS = 'CDEFGHJKLMNPQRSTUVWX';

const isInBand = (letter: string, lat: number): boolean => {
  const south = BANDS.indexOf(letter) * 8 - 80;
  return lat > south - 0.5 && lat < south + (letter === 'X' ? 12.5 : 8.5);
};

/** Takes upper-case text. Null where it does not look like UTM. */
export const parseUtm = (text: string): LonLat | null => {
  const match = UTM.exec(text);
  if (!match) {
    return null;
  }
  const letter: string | undefined = match[2];
  const [zone, easting, northing] = [match[1], match[3], match[4]].map(digits =>
    Number(digits.replace(',', '.')),
  );
  if (zone < 1 || zone > 60) {
    throw new Error('a UTM zone runs from 1 to 60');
  }
  if (!letter) {
    throw new Error(`write the zone as "${zone} north" or "${zone} south"`);
  }
  if (easting < 100_000 || easting > 900_000 || northing > 10_000_000) {
    throw new Error('the easting or northing lies outside a UTM zone');
  }
  const [inNorth, inSouth] = [false, true].map(
    isSouth => () => fromUtm({zone, isSouth, easting, northing}),
  );
  if (letter === 'S' && isInBand('S', inNorth()[1])) {
    throw new Error(
      `"S" can mean south or latitude band S here: write "${zone} south" or "${zone} north"`,
    );
  }
  if (/^[NS]/.test(letter)) {
    return letter[0] === 'S' ? inSouth() : inNorth();
  }
  const position = letter < 'N' ? inSouth() : inNorth();
  if (!BANDS.includes(letter) || !isInBand(letter, position[1])) {
    throw new Error(`the northing does not lie in latitude band ${letter}`);
  }
  return position;
};
