import {GLOBE_MODES} from '../../models/globeModes';

const oneOf =
  (...choices: unknown[]) =>
  (value: unknown) =>
    choices.includes(value);

/** By a member's name, where the right type is not enough. */
const RULES: Record<string, (value: unknown) => boolean> = {
  coordFormat: oneOf('latlon', 'utm'),
  system: oneOf('metric', 'imperial'),
  mode: oneOf('2d', '3dSmooth'),
  tool: oneOf(...Object.keys(GLOBE_MODES)),
  lat: value => Math.abs(Number(value)) <= 90,
  height: value => Number(value) > 0,
};

/** `defaults`, with each member of `stored` that the app can use. */
export const usablePart = <Value>(
  stored: unknown,
  defaults: Value,
  name = '',
): Value => {
  if (defaults === null) {
    return (stored ?? null) as Value;
  }
  if (typeof defaults === 'object') {
    return Object.fromEntries(
      Object.entries(defaults).map(([key, member]) => [
        key,
        usablePart(Object(stored)[key], member, key),
      ]),
    ) as Value;
  }
  const isUsable =
    typeof stored === typeof defaults && (RULES[name]?.(stored) ?? true);
  return isUsable ? (stored as Value) : defaults;
};
