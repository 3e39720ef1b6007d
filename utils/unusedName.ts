/** "Marker 1", or the first number that none of `named` has taken. */
export const unusedName = (
  stem: string,
  named: {name: string}[],
  from = 1,
): string => {
  const names = new Set(named.map(({name}) => name));
  let number = from;
  while (names.has(`${stem} ${number}`)) {
    number++;
  }
  return `${stem} ${number}`;
};
