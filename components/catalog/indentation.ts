const INDENT = 14;
const DEEPEST_INDENT = 4;

export const indentation = (depth: number): number =>
  INDENT * Math.min(depth, DEEPEST_INDENT);
