import {readFileSync} from 'node:fs';
import {Geodesic} from 'geographiclib-geodesic';
import {measureShape} from '../../../services/measure/outline';
import {
  endWalk,
  startWalk,
  stepWalk,
} from '../../../services/measure/walk/step';

/** Every made-up walk straddles 180°. */
const HOME = [179.9997, -17];

export const SQUARE = '0,0 100,0 100,100 0,100 0,0';

/** From metres east and north of home. */
export const place = ([east, north]) => {
  const {lon2, lat2} = Geodesic.WGS84.Direct(
    HOME[1],
    HOME[0],
    (Math.atan2(east, north) * 180) / Math.PI,
    Math.hypot(east, north),
  );
  return [lon2, lat2];
};

export const metresFrom = (point, {position}) => {
  const [lon, lat] = place(point);
  return Geodesic.WGS84.Inverse(lat, lon, position[1], position[0]).s12;
};

/** Reads "0,0 100,0" as points. */
export const route = text =>
  text.split(' ').map(pair => pair.split(',').map(Number));

export const tapped = text =>
  route(text).map(point => ({position: place(point)}));

/** Exact fixes along a route. `shift` gives the error at each second. */
export const fixesAlong = (
  text,
  {
    speed = 1.25,
    everyS = 1,
    accuracyM = 4,
    fromS = 0,
    shift = () => [0, 0],
  } = {},
) =>
  route(text)
    .flatMap(([x, y], at, all) => {
      const [toX, toY] = all[at + 1] ?? [x, y];
      const count =
        Math.round(Math.hypot(toX - x, toY - y) / speed / everyS) || 1;
      return Array.from({length: count}, (_, step) => [
        x + ((toX - x) * step) / count,
        y + ((toY - y) * step) / count,
      ]);
    })
    .map(([x, y], at) => {
      const [east, north] = shift(at * everyS);
      return {
        position: place([x + east, y + north]),
        accuracyM,
        time: (fromS + at * everyS) * 1000,
      };
    });

export const feed = (fixes, from = startWalk()) => {
  let state = from;
  const added = fixes.flatMap(fix => {
    const step = stepWalk(state, fix);
    state = step.state;
    return step.added;
  });
  return {state, added};
};

export const record = fixes => {
  const {state, added} = feed(fixes);
  return [...added, ...endWalk(state)];
};

export const measured = (ring, type = 'area') =>
  measureShape({type, rings: [ring]});

export const readWalk = file =>
  readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map(line => {
      const [seconds, lat, lon, accuracyM] = line.split(',').map(Number);
      return {position: [lon, lat], accuracyM, time: seconds * 1000};
    });
