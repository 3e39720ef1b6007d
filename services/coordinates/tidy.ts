/** Upper case, with what keyboards, word processors and spreadsheets do to signs evened out. */
export const tidy = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[−–—‐‑]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/，/g, ', ')
    .replace(/(^|[\s,;:])"(-?[\d.,]+)"/g, '$1 $2')
    .replace(/[()[\]{}\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/^[\s,;|]+|[\s,;|.]+$/g, '')
    .replace(/([,;]?) *[\t|]\s*/g, (_, mark) => `${mark || ';'} `)
    .replace(/\s+/g, ' ');

/** Turns the words of an angle in tidied text into its signs and letters. */
export const withSigns = (text: string): string =>
  /[A-Z*]/.test(text)
    ? text
        .replace(
          /(^|[^A-Z])(?:(N)ORTH|(S)OUTH|(E)AST|(W)EST)(?![A-Z])/g,
          '$1$2$3$4$5',
        )
        .replace(/(^|[^A-Z])([NSEW])\./g, '$1$2')
        .replace(
          /(\d) ?D ?(\d+) ?M ?([\d.]+) ?S(?= ?[NSEW](?![A-Z]))/g,
          '$1°$2\'$3"',
        )
        .replace(/(\d) ?D ?([\d.]+) ?M(?= ?[NSEW](?![A-Z]))/g, "$1°$2'")
        .replace(/(\d) ?(?:(?:DEGREES?|DEGS?|D)(?![A-Z])\.?|\*)/g, '$1°')
        .replace(/(\d) ?(?:MINUTES?|MINS?)(?![A-Z])\.?/g, "$1'")
        .replace(/(\d) ?(?:SECONDS?|SECS?)(?![A-Z])\.?/g, '$1"')
    : text;
