import {saveFile, shareFile} from '../../services/device/share';
import type {Outgoing} from '../../services/device/types';
import {throwIfCancelled} from '../../utils/errors';
import {toastShown} from '../slices/feedbackSlice';
import type {AsyncThunk} from '../store/createStore';
import {runTask} from './tasks';

/** Writes a file, then hands it to the save dialog or the share sheet. */
export const deliverFile = (
  file: Outgoing,
  way: 'save' | 'share',
): AsyncThunk =>
  runTask(
    {label: `Writing ${file.name}`, failure: `Could not ${way} the file`},
    ({signal}) =>
      async dispatch => {
        const write: Outgoing['write'] = append =>
          file.write(data => {
            throwIfCancelled(signal);
            return append(data);
          });
        if (way === 'share') {
          await shareFile({...file, write});
        } else if (await saveFile({...file, write})) {
          dispatch(toastShown('Saved'));
        }
      },
  );
