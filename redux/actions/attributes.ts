import type {Field, Layer} from '../../models/layer';
import type {Attributes} from '../../models/layerDraft';
import {
  readChart,
  type ChartData,
  type ChartType,
} from '../../services/charts/chartData';
import type {Outgoing} from '../../services/device/types';
import {
  readTablePage,
  type TableSort,
} from '../../services/storage/attributeQueries';
import {
  forEachFeatureBatch,
  toFeatureRow,
  type RowSource,
} from '../../services/storage/features';
import {selectMeasurementRow} from '../selectors/measurements';
import type {AsyncThunk} from '../store/createStore';
import {deliverFile} from './deliverFile';
import {showMenu} from './notices';

export const loadTablePage =
  (
    layerId: string,
    page: number,
    sort: TableSort | null,
  ): AsyncThunk<Attributes[]> =>
  async (_dispatch, getState, {db}) => {
    const measured = selectMeasurementRow(getState(), layerId);
    return measured
      ? [measured.properties]
      : readTablePage(db, layerId, page, sort);
  };

export const loadChart =
  (layer: Layer, field: Field, type: ChartType): AsyncThunk<ChartData> =>
  (_dispatch, _getState, {db}) =>
    readChart(db, layer, field, type);

export const offerDownload =
  (layer: Layer): AsyncThunk =>
  async (dispatch, getState, {db}) => {
    const {layerAsCsv, layerAsGeoJson} =
      await import('../../services/download/tableFiles');
    const measured = selectMeasurementRow(getState(), layer.id);
    const rows: RowSource = take =>
      measured
        ? take([toFeatureRow(measured, 1)])
        : forEachFeatureBatch(db, layer.id, take);
    const save = (file: Outgoing) => () => dispatch(deliverFile(file, 'save'));
    return dispatch(
      showMenu(`Download ${layer.name}`, [
        {
          label: 'CSV',
          detail: 'The attributes, and the coordinates of points',
          run: save(layerAsCsv(layer, rows)),
        },
        {
          label: 'GeoJSON',
          detail: 'The attributes and the full shapes',
          run: save(layerAsGeoJson(layer, rows)),
        },
      ]),
    );
  };
