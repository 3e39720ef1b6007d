import type {Outgoing} from '../../services/device/types';
import {
  measurementCsv,
  measurementGeoJson,
} from '../../services/download/measurementFiles';
import {
  storeMeasurement,
  type SaveChoice,
} from '../../services/layers/storeMeasurement';
import {replaceDraft} from '../../services/measure/edits';
import {measureShape, wholeRings} from '../../services/measure/outline';
import type {Shape} from '../../models/measurement';
import {selectDraft} from '../selectors/draft';
import {toastShown} from '../slices/feedbackSlice';
import {layersPut} from '../slices/layersSlice';
import type {AppThunk, AsyncThunk} from '../store/createStore';
import {deliverFile} from './deliverFile';
import {editDraft, openAsDraft} from './draft';
import {reporting, showMenu} from './notices';

const FILE_KINDS = [
  {
    label: 'GeoJSON',
    detail: 'The shape',
    extension: 'geojson',
    mimeType: 'application/geo+json',
    text: measurementGeoJson,
  },
  {
    label: 'CSV',
    detail: 'Vertices and segments',
    extension: 'csv',
    mimeType: 'text/csv',
    text: measurementCsv,
  },
];

/** Gives true once the layer is stored. Until then the draft stays as it is. */
export const saveDraft = (
  choice: SaveChoice,
): AsyncThunk<boolean | undefined> =>
  reporting(
    'Could not save the measurement',
    async (dispatch, getState, {db}) => {
      const {layer, measurement} = await storeMeasurement(
        db,
        selectDraft(getState()),
        choice,
        getState().layers.items,
      );
      dispatch(layersPut({layers: [layer], measurements: [measurement]}));
      dispatch(editDraft(replaceDraft({})));
      dispatch(toastShown('Saved to Layers'));
      return true;
    },
  );

export const editSavedMeasurement =
  (layerId: string): AppThunk =>
  (dispatch, getState) => {
    const {type, rings, closure} = getState().layers.measurements[layerId];
    dispatch(openAsDraft({type, rings, closure, layerId}));
  };

export const shareShape =
  (name: string, shape: Shape): AsyncThunk =>
  dispatch => {
    const items = FILE_KINDS.map(({extension, mimeType, text, ...option}) => {
      const file: Outgoing = {
        name: `${name}.${extension}`,
        mimeType,
        write: append =>
          append(
            text(
              name,
              measureShape({...shape, rings: wholeRings(shape.rings)}),
            ),
          ),
      };
      return {...option, run: () => dispatch(deliverFile(file, 'share'))};
    });
    return dispatch(showMenu(`Share ${name}`, items));
  };
