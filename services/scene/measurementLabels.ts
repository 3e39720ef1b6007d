import type {Layer} from '../../models/layer';
import type {Measurement, UnitChoice} from '../../models/measurement';
import type {Scene} from '../../models/scene';
import {headlineOf} from '../measure/summary';
import {labelSpot, uprightAngle} from '../plots/labelSpot';
import {hasRole, inlineEntry, label, point} from './parts';

interface LabelInput {
  layers: Layer[];
  measurements: Record<string, Measurement>;
  units: UnitChoice;
  /** Of the map, so that a line's label is never upside down. */
  heading?: number;
}

const LONG_NAME = /^(.{29}).{2,}$/u;

const labelPart = (role: string, lineHeight: number) => {
  const part = label(hasRole(role), {
    'text-size': 12,
    'text-max-width': 7,
    'text-padding': 1,
    'text-line-height': lineHeight,
    'text-rotate': ['get', 'angle'],
    'symbol-sort-key': ['get', 'rank'],
  });
  return {...part, paint: {...part.paint, 'text-opacity': ['get', 'opacity']}};
};

/** A line runs between its name and its figure. */
const LABEL_PARTS = [labelPart('along', 1.8), labelPart('inside', 1.2)];

const unbroken = (text: string): string => text.replaceAll(' ', '\u00A0');

/** One entry for the names and figures of all, so that no fill is drawn over any of them. */
export const measurementLabels = ({
  layers,
  measurements,
  units,
  heading = 0,
}: LabelInput): Scene => {
  const labels = layers
    .filter(({id, opacity}) => id in measurements && opacity > 0)
    .map(({id, name, opacity}) => {
      const measurement = measurements[id];
      const {position, bearing} = labelSpot(measurement);
      const shortName = name.replace(LONG_NAME, '$1…');
      const figure = unbroken(headlineOf(measurement, units));
      return point(position, {
        opacity,
        rank: -measurement.lengthM,
        ...(bearing === null
          ? {role: 'inside', label: `${shortName}\n${figure}`, angle: 0}
          : {
              role: 'along',
              label: `${unbroken(shortName)}\n${figure}`,
              angle: uprightAngle(bearing - heading),
            }),
      });
    });
  return labels.length > 0
    ? [inlineEntry('measurement-labels', labels, LABEL_PARTS)]
    : [];
};
