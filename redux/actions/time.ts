import type {Field, Layer} from '../../models/layer';
import {removePath} from '../../services/device/files';
import {redraw} from '../../services/layers/drawnFile';
import {drawnPath} from '../../services/layers/layerFiles';
import {openLayers} from '../../services/layers/openLayers';
import {layerTable} from '../../services/storage/tables';
import {stepFor} from '../../services/time/steps';
import {layersPut} from '../slices/layersSlice';
import {momentChosen, viewChanged} from '../slices/mapSlice';
import type {AsyncThunk} from '../store/createStore';
import {showMenu} from './notices';
import {runTask} from './tasks';

const DATE_ORDERS = [
  {order: 'dayFirst', label: 'Day first', detail: '3 April 2020'},
  {order: 'monthFirst', label: 'Month first', detail: 'March 4, 2020'},
] as const;

/** Times go into the drawn file only when the slider needs them, which keeps imports quick. */
const applyTimeField = (
  layer: Layer,
  field: Field,
): AsyncThunk<Layer | undefined> =>
  runTask(
    {label: 'Reading the times', failure: 'Could not read the times'},
    () =>
      async (dispatch, _getState, {db}) => {
        const fields = layer.facts.fields.map(known =>
          known.name === field.name ? field : known,
        );
        const next = {
          ...layer,
          timeField: field.name,
          revision: layer.revision + 1,
          facts: {...layer.facts, fields},
        };
        const range = await redraw(db, next);
        if (!range) {
          await removePath(drawnPath(next));
          throw new Error(`No value of "${field.name}" reads as a time.`);
        }
        const timed = {...next, timing: {range, step: stepFor(range)}};
        await db.write([layerTable.put([timed])]);
        dispatch(layersPut(await openLayers(db, [timed])));
        await removePath(drawnPath(layer));
        return timed;
      },
  );

const showSlider =
  (layer?: Layer): AsyncThunk =>
  async dispatch => {
    if (layer?.timing.range) {
      dispatch(
        momentChosen({layerId: layer.id, moment: layer.timing.range[0]}),
      );
      dispatch(viewChanged({tool: 'time'}));
    }
  };

export const openTimeSlider =
  (layer: Layer, fieldName = layer.timeField): AsyncThunk =>
  async dispatch => {
    const field = layer.facts.fields.find(({name}) => name === fieldName);
    const slideBy = async (chosen: Field) =>
      dispatch(showSlider(await dispatch(applyTimeField(layer, chosen))));
    if (!field || (layer.timing.range && fieldName === layer.timeField)) {
      await dispatch(showSlider(layer));
    } else if (field.time?.order === 'ambiguous') {
      const items = DATE_ORDERS.map(({order, ...option}) => ({
        ...option,
        run: () => slideBy({...field, time: {...field.time, order}}),
      }));
      const question = `Every date in "${field.name}" can be read two ways. What does 03/04/2020 mean there?`;
      await dispatch(showMenu('Day or month first?', items, question));
    } else {
      await slideBy(field);
    }
  };
