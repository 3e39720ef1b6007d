export interface Credit {
  label: string;
  /** Set where the source's terms ask for a link on the map. */
  url?: string;
}
