import isEqual from 'fast-deep-equal';
import type {Field, Layer} from '../../models/layer';
import type {DateOrder, TimeStep} from '../../models/time';
import {assertOrderCanChange} from '../../services/layers/dateOrder';
import {openLayers} from '../../services/layers/openLayers';
import {redraw} from '../../services/layers/redraw';
import {clamp} from '../../utils/numbers';
import {selectLayer} from '../selectors/layers';
import {layersPut} from '../slices/layersSlice';
import {momentChosen, viewChanged} from '../slices/mapSlice';
import type {AsyncThunk} from '../store/createStore';
import {changeLayers} from './layers';
import {showMenu} from './notices';
import {runTask} from './tasks';

export const DATE_ORDERS = [
  {value: 'dayFirst', label: 'Day first', detail: '3 April 2020'},
  {value: 'monthFirst', label: 'Month first', detail: 'March 4, 2020'},
] as const;

export const timeFieldOf = (
  {facts, timeField}: Layer,
  fieldName = timeField,
): Field | undefined => facts.fields.find(({name}) => name === fieldName);

/** Times go into the drawing only when the slider needs them, which keeps imports quick. */
const applyTimeField = (
  layer: Layer,
  field: Field,
): AsyncThunk<Layer | undefined> =>
  runTask(
    {label: 'Reading the times', failure: 'Could not read the times'},
    task =>
      async (dispatch, _getState, {db}) => {
        const before = timeFieldOf(layer, field.name);
        if (before && before.time?.order !== field.time?.order) {
          await assertOrderCanChange(db, layer.id, before, field);
        }
        const fields = layer.facts.fields.map(known =>
          known === before ? field : known,
        );
        const untimed = {
          ...layer,
          timing: {...layer.timing, range: null},
          facts: {...layer.facts, fields},
        };
        const timed = await redraw(db, untimed, field.name, task);
        dispatch(layersPut(await openLayers(db, [timed])));
        return timed;
      },
  );

/** Opens the slider on a field, or with none on a CZML layer's own times. */
const slideBy =
  (
    layer: Layer,
    field: Field | undefined,
    place?: {moment: number; step: TimeStep},
  ): AsyncThunk =>
  async dispatch => {
    const isRead = layer.timing.range && isEqual(field, timeFieldOf(layer));
    const timed =
      !field || isRead ? layer : await dispatch(applyTimeField(layer, field));
    if (timed?.timing.range) {
      const {id, opacity} = timed;
      const {range} = timed.timing;
      const {moment, step} = place ?? {...timed.timing, moment: range[0]};
      dispatch(momentChosen({layerId: id, moment: clamp(moment, ...range)}));
      dispatch(viewChanged({tool: 'time'}));
      await dispatch(
        changeLayers({
          id,
          visible: true,
          opacity: opacity || 1,
          timing: {range, step},
        }),
      );
    }
  };

export const chooseDateOrder = (
  layer: Layer,
  field: Field,
  order: DateOrder,
): AsyncThunk => slideBy(layer, {...field, time: {...field.time, order}});

export const openTimeSlider =
  (layer: Layer, fieldName = layer.timeField): AsyncThunk =>
  dispatch => {
    const field = timeFieldOf(layer, fieldName);
    if (field?.time?.order !== 'ambiguous') {
      return dispatch(slideBy(layer, field));
    }
    const items = DATE_ORDERS.map(({value, ...option}) => ({
      ...option,
      run: () => dispatch(chooseDateOrder(layer, field, value)),
    }));
    const question = `Every date in "${field.name}" can be read two ways. What does 03/04/2020 mean there?`;
    return dispatch(showMenu('Day or month first?', items, question));
  };

/** Opens the slider as the maker of a link had it, on the visitor's own copy of the layer. */
export const resumeTimeSlider =
  (shared: Layer, moment: number): AsyncThunk =>
  async (dispatch, getState) => {
    const layer = selectLayer(getState(), shared.id);
    if (layer) {
      const place = {moment, step: shared.timing.step};
      await dispatch(slideBy(layer, timeFieldOf(shared), place));
    }
  };
