/** Pale and cool, so that the user's layers and the yellow draft stand out. */
export const INK = {
  paper: '#F3F5F0',
  sea: '#B9DDE6',
  shore: '#93C3D2',
  river: '#9CCBDA',
  waterText: '#1D6490',
  ice: '#FFFFFF',
  built: '#E6E3DC',
  road: '#DDD0C0',
  mainRoad: '#D6B99C',
  province: 'rgba(70, 80, 130, 0.3)',
  border: '#7C83A3',
  countryText: '#2F3A69',
  provinceText: '#6A6F88',
  cityText: '#2A3254',
  townText: '#565461',
  halo: 'rgba(247, 248, 245, 0.9)',
  grid: '#028391',
};

/** From zoom to value, in pairs, with even steps between. */
export const byZoom = (...stops: unknown[]): unknown[] => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...stops,
];
