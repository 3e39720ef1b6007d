declare const __MAPBOX_TOKEN__: string;

export const mapboxToken: string = __MAPBOX_TOKEN__;

export const backendUrl: string | null = location.origin;
