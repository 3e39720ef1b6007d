import deburr from 'lodash.deburr';
import type {Sublayer} from '../../models/service';

export interface SublayerRow {
  title: string;
  depth: number;
  /** Absent for the heading of a group. */
  sublayer?: Sublayer;
}

const plain = (text: string): string => deburr(text).toLowerCase();

/** The sublayers that have every word of the filter, each under its groups. */
export const sublayerRows = (
  sublayers: Sublayer[],
  filter: string,
): SublayerRow[] => {
  const words = plain(filter).split(/\s+/).filter(Boolean);
  const matches = ({name, title, groups = []}: Sublayer) =>
    words.every(word =>
      plain([name, title, ...groups].join(' ')).includes(word),
    );
  let above: string[] = [];
  return sublayers.filter(matches).flatMap(sublayer => {
    const {title, groups = []} = sublayer;
    const firstNew = groups.findIndex((group, depth) => group !== above[depth]);
    above = [...groups, title];
    return [
      ...groups
        .map((group, depth) => ({title: group, depth}))
        .slice(firstNew < 0 ? groups.length : firstNew),
      {title, depth: groups.length, sublayer},
    ];
  });
};
