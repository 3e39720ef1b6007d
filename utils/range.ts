export interface Range {
  min: number;
  max: number;
}

export const emptyRange = (): Range => ({min: Infinity, max: -Infinity});

/** NaN leaves the range as it is. */
export const widen = (range: Range, value: number): void => {
  if (value < range.min) {
    range.min = value;
  }
  if (value > range.max) {
    range.max = value;
  }
};
