import type {Field, Layer} from '../../models/layer';
import type {Attributes} from '../../models/layerDraft';
import {
  readChart,
  type ChartData,
  type ChartType,
} from '../../services/charts/chartData';
import type {Outgoing} from '../../services/device/types';
import {layerAsCsv, layerAsGeoJson} from '../../services/download/tableFiles';
import {
  readTablePage,
  type TableSort,
} from '../../services/storage/attributeQueries';
import type {AsyncThunk} from '../store/createStore';
import {deliverFile} from './deliverFile';
import {showMenu} from './notices';

export const loadTablePage =
  (
    layerId: string,
    page: number,
    sort: TableSort | null,
  ): AsyncThunk<Attributes[]> =>
  (_dispatch, _getState, {db}) =>
    readTablePage(db, layerId, page, sort);

export const loadChart =
  (layer: Layer, field: Field, type: ChartType): AsyncThunk<ChartData> =>
  (_dispatch, _getState, {db}) =>
    readChart(db, layer, field, type);

export const offerDownload =
  (layer: Layer): AsyncThunk =>
  (dispatch, _getState, {db}) => {
    const save = (file: Outgoing) => () => dispatch(deliverFile(file, 'save'));
    return dispatch(
      showMenu(`Download ${layer.name}`, [
        {
          label: 'CSV',
          detail: 'The attributes of every row',
          run: save(layerAsCsv(db, layer)),
        },
        {
          label: 'GeoJSON',
          detail: 'The attributes and the full shapes',
          run: save(layerAsGeoJson(db, layer)),
        },
      ]),
    );
  };
