import {isLink} from '../../coordinates/parseLink';

/** A line, or one call of a deed, which may share a line or run over several. */
export interface Entry {
  line: number;
  text: string;
  /** It followed "thence", so it is a leg. */
  isCall: boolean;
}

export const OPENING =
  /\b(?:BEGIN(?:NING)?|COMMENC(?:E|ING)|START(?:ING)?) (?:AT|FROM|ON|IN)\b|(?:^|[:;,.]) *(?:BEGINNING|COMMENCING) *$/i;
const THENCE = /\b(?:AND )?THENCE\b[ ,:]*/i;
const BEGINS_ANEW =
  /^\s*(?:[NS](?:ORTH|OUTH)?\.? ?\d|(?:DUE )?(?:NORTH|SOUTH|EAST|WEST|[EW]),? \d|\d+[.)] |-?[\d.]+ ?°|-?\d+\.\d+[ ,;]+-?\d)/i;
/** As a typed line does, and a wrapped one only by chance. */
const ENDS_WHOLE =
  /(?:[\d;.'’′]|\b(?:FT|FEET|M|MET(?:RE|ER)S|CHAINS|LINKS|RODS|POLES|YARDS|YD|[EW]))$/i;
const ENDS_IN_BEARING = /\b[NS][A-Z.]* ?\d+ ?[°º˚][^A-Z]*$/i;

const wrapsOnto = (previous: string, line: string): boolean => {
  const ending = previous.trim().slice(-24);
  return (
    !BEGINS_ANEW.test(line) ||
    !ENDS_WHOLE.test(ending) ||
    ENDS_IN_BEARING.test(ending)
  );
};

export const entriesOf = (text: string): Entry[] => {
  const entries: Entry[] = [];
  const isProse = /\bTHENCE\b/i.test(text);
  let open: Entry | null = null;
  let previous = '';
  text.split(/\r\n|[\r\n\u2028]/).forEach((line, at) => {
    if (!/[^\s,;|:=_-]/.test(line)) {
      return;
    }
    const [lead, ...calls] = isLink(line) ? [line] : line.split(THENCE);
    const isNumbering =
      calls.length > 0 && /^\W{0,9}(?:\d+[.):]\s*)?$/.test(lead.trim());
    if (!isNumbering && open && wrapsOnto(previous, lead)) {
      open.text += ` ${lead.trim()}`;
    } else if (!isNumbering) {
      const entry = {line: at + 1, text: lead, isCall: false};
      entries.push(entry);
      open = isProse && OPENING.test(lead) ? entry : null;
    }
    for (const call of calls) {
      open = {line: at + 1, text: call, isCall: true};
      entries.push(open);
    }
    previous = line;
  });
  return entries;
};
