const FOOT_M = 0.3048;

/** Longer spellings come before those that begin them. */
const UNITS: [spellings: string, metres: number][] = [
  [
    String.raw`(?:U\.?S\.? ?)?SURVEY F(?:EE|OO)?T|U\.?S\.? ?F(?:EE|OO)?T`,
    1200 / 3937,
  ],
  ["F(?:EE|OO)?T|'", FOOT_M],
  ['KILOMET(?:RE|ER)S?|KM', 1000],
  ['MILES?|MI', 5280 * FOOT_M],
  ['MET(?:RE|ER)S?|M', 1],
  ['YARDS?|YDS?', 3 * FOOT_M],
  ['CHAINS?|CHS?', 66 * FOOT_M],
  ['RODS?|RDS?|POLES?|PERCH(?:ES)?', 16.5 * FOOT_M],
  ['LINKS?|LKS?', 0.66 * FOOT_M],
];

const ANY_UNIT = `(${UNITS.map(([spellings]) => spellings).join('|')})(?![A-Z])`;
const WHOLE_UNITS = UNITS.map(
  ([spellings]) => new RegExp(`^(?:${spellings})$`),
);

export const AMOUNT = String.raw`((?:\d+[ -])?\d/\d\d?|\d+(?:,\d+)*(?:\.\d+)?|\.\d+)`;
const INCHES = '(?:INCH(?:ES)?|INS?|")(?![A-Z])';
const DISTANCE = new RegExp(
  String.raw`${AMOUNT} ?${ANY_UNIT}\.?(?:(?:,? AND |,? |-)?${AMOUNT} ?(?:${ANY_UNIT}|${INCHES}))?`,
  'g',
);

export const unitNamed = (name: string): number | undefined =>
  UNITS[WHOLE_UNITS.findIndex(unit => unit.test(name))]?.[1];

/** "16 1/2", "201,17" or "1,320.5". */
export const amountOf = (text: string): number => {
  const fraction = /^(?:(\d+)[ -])?(\d)\/(\d+)$/.exec(text);
  if (fraction) {
    return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  }
  const hasThousands = /^[1-9]\d{0,2}(,\d{3})+(\.|$)/.test(text);
  return Number(hasThousands ? text.replace(/,/g, '') : text.replace(',', '.'));
};

export const metresOf = (amount: string, unitM: number): number => {
  // Only where metres are used does a comma also mark decimals.
  if (Number.isInteger(unitM) && /^[1-9]\d{0,2},\d{3}$/.test(amount)) {
    throw new Error(
      `write ${amount} as ${amount.replace(',', '')} or ${amount.replace(',', '.')}`,
    );
  }
  return amountOf(amount) * unitM;
};

export interface Distance {
  metres: number;
  unitM: number;
  /** Where it stands in the text. */
  from: number;
  to: number;
}

/** Each amount with a unit in tidied text. "10 chains 25 links" is one. */
export const distancesIn = (text: string): Distance[] =>
  Array.from(text.matchAll(DISTANCE), match => {
    const [whole, amount, unit, more, smallerUnit] = match;
    const unitM = unitNamed(unit) ?? NaN;
    const moreM = more
      ? amountOf(more) * (unitNamed(smallerUnit ?? '') ?? FOOT_M / 12)
      : 0;
    if (moreM >= unitM) {
      throw new Error(
        'it has more than one distance: keep only the length of the leg',
      );
    }
    const from = match.index ?? 0;
    return {
      metres: metresOf(amount, unitM) + moreM,
      unitM,
      from,
      to: from + whole.length,
    };
  });
