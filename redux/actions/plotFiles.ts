import type {Plot} from '../../models/plot';
import type {Outgoing} from '../../services/device/types';
import {
  measurementCsv,
  measurementGeoJson,
} from '../../services/download/measurementFiles';
import {measurementGpx} from '../../services/download/measurementGpx';
import {measurementKml} from '../../services/download/measurementKml';
import {counted} from '../../utils/numbers';
import {selectUnits} from '../selectors/draft';
import type {AsyncThunk} from '../store/createStore';
import {deliverFile} from './deliverFile';
import {showMenu} from './notices';

const FILE_KINDS = [
  {
    label: 'KML',
    detail: 'For Google Earth, with colours',
    mimeType: 'application/vnd.google-earth.kml+xml',
    text: measurementKml,
  },
  {
    label: 'GPX',
    detail: 'Tracks for a GPS receiver',
    mimeType: 'application/gpx+xml',
    text: measurementGpx,
  },
  {
    label: 'GeoJSON',
    detail: 'Shapes and figures for GIS',
    mimeType: 'application/geo+json',
    text: measurementGeoJson,
  },
  {
    label: 'CSV',
    detail: 'Points and sides for a spreadsheet',
    mimeType: 'text/csv',
    text: measurementCsv,
  },
];

/** Asks in which form the measurements go out. All of them go in one file. */
export const sharePlots =
  (plots: Plot[], openPlan: (title: string) => void): AsyncThunk =>
  (dispatch, getState) => {
    const only = plots.length === 1 ? plots[0].name : null;
    const title = only ?? 'Measurements';
    const files = FILE_KINDS.map(({mimeType, text, ...option}) => {
      const file: Outgoing = {
        name: `${title}.${option.label.toLowerCase()}`,
        mimeType,
        write: append => append(text(plots, title, selectUnits(getState()))),
      };
      return {...option, run: () => dispatch(deliverFile(file, 'share'))};
    });
    const plan = {
      label: 'PDF plan',
      detail: 'A map and a table, to print or send',
      run: () => openPlan(title),
    };
    return dispatch(
      showMenu(`Share ${only ?? counted(plots.length, 'measurement')}`, [
        plan,
        ...files,
      ]),
    );
  };
