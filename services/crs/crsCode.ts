export const WGS84 = 4326;
const WEB_MERCATOR = 3857;
const WEB_MERCATOR_ALIASES = [900913, 3785, 102100, 102113, 41001];

export const isWkt = (crs: string): boolean => /^\s*[A-Z_]+\s*\[/i.test(crs);

/** As a URN, as a URL, and as in EPSG:25832+5783. The horizontal part is first. */
const COMPOUND =
  /^urn:.{0,20}:crs,([^,]+),|[?&]1=([^&]+)|^([^+]*\d) ?\+[ \w:]+$/;

const horizontalPart = (crs: string): string =>
  COMPOUND.exec(crs.trim())?.slice(1).find(Boolean) ?? crs.trim();

/** OGC's longitude-first names for WGS84 and NAD83. */
export const isCrs84 = (crs: string): boolean =>
  /CRS:{0,2}8[34]h?$|OGC:2:84$/i.test(horizontalPart(crs));

/** The number in `EPSG:4326`, an OGC URN or URL, or a bare code. */
export const crsCode = (crs: string): number | null => {
  if (isCrs84(crs)) {
    return WGS84;
  }
  const digits = /(?:^|(?:EPSG|ESRI|OSGEO)(?:.{0,20}\D)?)(\d+)$/i.exec(
    horizontalPart(crs),
  );
  if (!digits) {
    return null;
  }
  const code = Number(digits[1]);
  return WEB_MERCATOR_ALIASES.includes(code) ? WEB_MERCATOR : code;
};

export const isWebMercator = (crs: string): boolean =>
  crsCode(crs) === WEB_MERCATOR;

/** The code of the geographic system that WKT is built on; it follows the angular unit. */
export const baseCodeOf = (wkt: string): number =>
  Number(
    /"91\d\d"\]\](?:,\s*AXIS\[[^\]]*\])*,\s*AUTHORITY\["EPSG",\s*"(\d+)"/.exec(
      wkt,
    )?.[1],
  );
