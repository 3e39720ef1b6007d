import path from 'node:path';
import type {ConversionOrigin} from '../../models/backend';
import {MB} from '../limits';

export interface Task {
  folder: string;
  fileName: string;
  maxResultBytes: number;
}

export type Outcome =
  | {notes: string[]; origin: ConversionOrigin; resultBytes: number}
  | {error: string};

export const jobsFolder = (dataDir: string): string =>
  path.join(dataDir, 'conversion-jobs');

/** Only the result outlives the conversion. */
export const jobPaths = (folder: string) => ({
  upload: path.join(folder, 'upload'),
  work: path.join(folder, 'work'),
  unpacked: path.join(folder, 'work/unpacked'),
  layerFile: path.join(folder, 'work/output/layer.geojsonl'),
  result: path.join(folder, 'result.geojson'),
});

export const resultTooLarge = ({maxResultBytes}: Task): string =>
  `As GeoJSON this file is larger than the limit of ${maxResultBytes / MB} MB.`;

/** The fault is in the upload, and the message is for the user. */
export class UnfitFile extends Error {}
