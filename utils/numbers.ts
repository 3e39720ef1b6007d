export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

/** Like `toFixed`, but never "-0.00". */
export const fixed = (value: number, decimals: number): string =>
  value.toFixed(decimals).replace(/^-(?=[0.]*$)/, '');

// Intl's formatter is far too slow on Hermes for a map full of labels.
export const grouped = (value: number | string): string =>
  String(value).replace(/\d{4,}(?<!\.\d+)/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );

/** Without the stray last digits of binary arithmetic. */
export const readable = (value: number): string =>
  grouped(Number(value.toPrecision(12)));

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${grouped(count)} ${count === 1 ? one : many}`;

export const sumOf = <Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): number => items.reduce((sum, item) => sum + valueOf(item), 0);

/** The largest of 1, 2 or 5 times a power of ten that is not above `limit`. */
export const roundStepBelow = (limit: number): number => {
  const decade = 10 ** Math.floor(Math.log10(limit));
  return decade * ([5, 2].find(multiple => multiple * decade <= limit) ?? 1);
};
