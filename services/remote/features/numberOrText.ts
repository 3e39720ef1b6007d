/** Codes such as 02110, and ids too long for a number, stay text. */
export const numberOrText = (text: string): string | number =>
  /^-?(0|[1-9]\d{0,14})(\.\d+([eE][-+]?\d{1,2})?)?$/.test(text)
    ? Number(text)
    : text;
