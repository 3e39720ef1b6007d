import type {Measurement} from './measurement';

/** A measured line or area as it is handed on: in a total, a file or a plan. */
export interface Plot {
  name: string;
  color: string;
  measurement: Omit<Measurement, 'id'>;
}
