import type {LonLat} from '../../../models/geo';
import type {IncomingFeature} from '../../../models/layerDraft';
import type {ShapeType, Vertex} from '../../../models/measurement';
import {metresBetween} from '../../geometry/localPlane';
import {cleanWalk} from './clean';

export type TrackPoint = Omit<Vertex, 'walked'>;

export const walkTrack = (points: TrackPoint[], type: ShapeType): Vertex[] =>
  cleanWalk(
    points.map((point, at) => ({...point, walked: at ? 'along' : 'start'})),
    type,
  );

export const nearlyCloses = (positions: LonLat[]): boolean =>
  positions.length > 3 &&
  metresBetween(positions[0], positions[positions.length - 1]) < 30;

export const trackPoints = ({
  geometry,
}: IncomingFeature): TrackPoint[] | null =>
  geometry?.type === 'LineString'
    ? geometry.coordinates.map(([lon, lat]) => ({position: [lon, lat]}))
    : null;
