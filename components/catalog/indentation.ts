const INDENT = 18;
const DEEPEST_INDENT = 4;

export const indentation = (depth: number): number =>
  INDENT * Math.min(depth, DEEPEST_INDENT);
