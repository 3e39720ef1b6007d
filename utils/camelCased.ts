/** "line-width" becomes "lineWidth", as React Native's components name it. */
export const camelCased = <Value>(
  values: Record<string, Value>,
): Record<string, Value> =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name.replace(/-(.)/g, (_, letter) => letter.toUpperCase()),
      value,
    ]),
  );
