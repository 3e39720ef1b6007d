/** Plain JSON for fetching a tile that no URL template can express. */
export interface TileRecipe {
  url: string;
}
