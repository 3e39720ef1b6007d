/** "startDate" and "START_DATE" both give "start date". */
export const wordsOf = (name: string): string =>
  name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\u00c0-\uffff]+/g, ' ')
    .trim();
