declare const __MAPBOX_TOKEN__: string;

/** Set by the server's /config.js, which may be out of reach. */
const {fieldglobeConfig: served} = globalThis as {
  fieldglobeConfig?: {mapboxToken?: string};
};

export const mapboxToken: string = served?.mapboxToken || __MAPBOX_TOKEN__;

export const backendUrl: string | null = location.origin;
