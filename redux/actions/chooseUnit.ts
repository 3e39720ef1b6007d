import type {Quantity} from '../../models/measurement';
import {UNITS, formatIn} from '../../services/measure/units';
import {selectUnits} from '../selectors/draft';
import {unitPinned} from '../slices/settingsSlice';
import type {AsyncThunk} from '../store/createStore';
import {showMenu} from './notices';

export const chooseUnit =
  (quantity: Quantity, value: number): AsyncThunk =>
  (dispatch, getState) => {
    const pinned = selectUnits(getState()).pinned[quantity];
    const option = (id: string | null, label: string, detail?: string) => ({
      label,
      detail,
      isSelected: id === pinned,
      run: () => dispatch(unitPinned({quantity, id})),
    });
    return dispatch(
      showMenu(`Unit of ${quantity}`, [
        option(null, 'Automatic'),
        ...UNITS[quantity].map(unit =>
          option(unit.id, unit.name, formatIn(value, unit)),
        ),
      ]),
    );
  };
