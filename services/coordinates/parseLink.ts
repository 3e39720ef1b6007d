const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER}[,~][ +]?${NUMBER}(?=$|[,;&?#/]|[ +]?\()`;

/** A pin comes before the centre of the view, since links often hold both. */
const PLACES = [
  `!3d${NUMBER}!4d${NUMBER}(?!.*!3d)`,
  `^(?=.*[?&]mlat=${NUMBER})(?=.*[?&]mlon=${NUMBER})`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&](?:ll|cp|center)=${PAIR}`,
  `^(?=.*[?&]lat=${NUMBER})(?=.*[?&](?:lon|lng)=${NUMBER})`,
  `/@${PAIR}`,
  String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
  // "geo:0,0?q=" stands for an address.
  String.raw`^geo: ?(?!0,0\?q=|.*;crs=(?!wgs84))${PAIR}`,
].map(pattern => new RegExp(pattern, 'i'));

/** Other sites use the same keys, some with the longitude first. */
const LATITUDE_FIRST =
  /^(geo:|https?:\/\/([\w-]+\.)*(google|apple|bing|waze|openstreetmap|osm|osmand)\.)/i;

export const isLink = (text: string): boolean =>
  /^\s*(geo:|https?:\/\/)/i.test(text);

/** The "lat, lon" that a geo URI or a map's link holds. Nothing is fetched. */
export const pairInLink = (link: string): string => {
  const text = link
    .trim()
    .replace(/%(2C|20|2B|3A|7E|28)/gi, decodeURIComponent);
  const found =
    LATITUDE_FIRST.test(text) &&
    PLACES.map(place => place.exec(text)).find(Boolean);
  if (!found) {
    throw new Error(
      'this link shows no position: open it and copy the coordinates',
    );
  }
  return `${found[1]}, ${found[2]}`;
};
