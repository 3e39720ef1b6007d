const NAMES = [
  'Long Acre',
  'Mill Field',
  'Barn Close',
  'Top Wood',
  'Süd & <Ost>',
  'Pond Meadow',
  'Home Paddock',
  'Дальнее поле',
  'River Bank',
  'The Glebe',
  '東の畑',
  'Stony Piece',
];

/** Metres east and north of a spot in Bavaria, to the six decimals that a user types. */
const at = (east, north) =>
  [11.3 + east / 74_400, 48.2 + north / 111_200].map(degrees =>
    Number(degrees.toFixed(6)),
  );

/** The corners of three by four fields, none of them square. */
const corner = (column, row) =>
  at(
    column * 230 + 30 * Math.sin(3 * row + 2 * column) + 18 * row,
    -row * 150 + 22 * Math.cos(2 * row + 5 * column) + 14 * column,
  );

const POND = [
  at(560, -190),
  at(590, -175),
  at(615, -195),
  at(600, -225),
  at(565, -220),
];

exports.at = at;

/** Twelve adjoining fields, one with a pond. */
exports.FIELDS = NAMES.map((name, index) => {
  const [column, row] = [index % 3, Math.floor(index / 3)];
  const outline = [
    corner(column, row),
    corner(column + 1, row),
    corner(column + 1, row + 1),
    corner(column, row + 1),
  ];
  return {name, rings: name === 'Pond Meadow' ? [outline, POND] : [outline]};
});
