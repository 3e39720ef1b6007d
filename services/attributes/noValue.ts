const NO_VALUE =
  /^(n[./]?[ad]\.?|#n\/a|#[a-z/0]+[!?]|nan|-?inf(inity)?|null|none|--?|\.{1,3}|[?:–—])$/i;

/** What tables write where a number is missing: NA, #DIV/0!, a dash. */
export const isNoValue = (text: string): boolean => NO_VALUE.test(text);
