import {Parser} from 'htmlparser2';

const HIDDEN = /^(script|style|title)$/;
const BLOCK = /^(br|hr|p|div|tr|li|dt|h[1-6]|table|pre|blockquote)$/;
const CELL = /^(td|th|dd)$/;

/** A line for each block or table row; `withAddresses`, those of links and images too. */
export const htmlToText = (
  html: string,
  {withAddresses = false} = {},
): string => {
  if (!/<\/\w|<(br|hr|p|img|li)\b|&#?\w+;/i.test(html)) {
    return html.trim();
  }
  let text = '';
  let hidden = false;
  let link = '';
  const parser = new Parser({
    onopentag: (tag, {href = '', src = ''}) => {
      hidden = HIDDEN.test(tag);
      if (BLOCK.test(tag) || CELL.test(tag)) {
        text += BLOCK.test(tag) ? '\n' : ' ';
      } else if (withAddresses && tag === 'a') {
        link = href;
      } else if (withAddresses && tag === 'img' && /^https?:/.test(src)) {
        text += ` ${src} `;
      }
    },
    ontext: part => {
      link = part === link ? '' : link;
      text += hidden ? '' : part.replace(/\s+/g, ' ');
    },
    onclosetag: tag => {
      hidden = false;
      if (BLOCK.test(tag)) {
        text += '\n';
      } else if (tag === 'a' && /^https?:/.test(link)) {
        text += ` (${link})`;
      }
    },
  });
  parser.end(html);
  return text
    .split('\n')
    .map(line => line.replace(/ +/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
};
