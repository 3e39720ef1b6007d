const NAMES_SHOWN = 10;
const NAME_LENGTH = 120;

export interface Omissions {
  add(heading: string, name: string): void;
  /** One for each heading: "Overlays are not drawn (2): Etna; Logo." */
  toNotes(): string[];
}

/** Counts what a reader skips, and remembers the first few by name. */
export const createOmissions = (): Omissions => {
  const groups = new Map<string, {count: number; names: string[]}>();
  return {
    add: (heading, name) => {
      const group = groups.get(heading) ?? {count: 0, names: []};
      groups.set(heading, group);
      if (group.count++ < NAMES_SHOWN) {
        group.names.push(name.slice(0, NAME_LENGTH));
      }
    },
    toNotes: () =>
      Array.from(groups, ([heading, {count, names}]) => {
        const rest = count - names.length;
        const more = rest > 0 ? `; and ${rest} more` : '';
        return `${heading} (${count}): ${names.join('; ')}${more}.`;
      }),
  };
};
