/** False for a URL with a scheme; a Windows drive letter is no scheme. */
export const isRelative = (href: string): boolean =>
  !/^([a-z][a-z\d+.-]+:|\/\/)/i.test(href);

/** With forward slashes and no `.` or `..`, so it cannot leave its folder. */
export const plainPath = (path: string): string => {
  const parts: string[] = [];
  for (const part of path.split(/[\\/]/)) {
    if (part === '..') {
      parts.pop();
    } else if (part !== '' && part !== '.') {
      parts.push(part);
    }
  }
  return parts.join('/');
};

const unescaped = (href: string): string => {
  try {
    return decodeURIComponent(href);
  } catch {
    return href;
  }
};

/** The path in an archive that `href` names, as seen from the file `from`. */
export const resolvePath = (from: string, href: string): string =>
  plainPath(`${from}/../${unescaped(href.split(/[?#]/)[0])}`);
