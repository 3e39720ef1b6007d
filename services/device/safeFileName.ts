// At four bytes a character, this stays below the usual limit of 255 bytes.
const LONGEST_STEM = 60;

/** Keeps the extension, and whatever every common file system admits. */
export const safeFileName = (name: string): string => {
  const extension = /\.[a-z\d]{1,10}$/i.exec(name)?.[0] ?? '';
  const stem = Array.from(name.slice(0, name.length - extension.length))
    .slice(0, LONGEST_STEM)
    .map(char =>
      char < ' ' || /^[/\\:*?"<>|#%\ud800-\udfff]$/.test(char) ? '_' : char,
    )
    .join('')
    .replace(/^[.\s]+|[.\s]+$/g, '');
  return (stem || 'Untitled') + extension;
};
