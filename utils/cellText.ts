/** An attribute as a table shows it. Lists and objects become JSON. */
export const cellText = (value: unknown): string =>
  typeof value === 'string'
    ? value
    : (JSON.stringify(value ?? undefined) ?? '');
