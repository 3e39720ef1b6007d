import type {Resource} from '../../models/catalog';
import type {LayerDraft} from '../../models/layerDraft';
import type {ServiceOffer} from '../../models/service';
import type {CsvTable} from '../../services/formats/types';
import type {AppThunk} from '../store/createStore';

interface Unfinished {
  /** Where online data came from. */
  resource?: Resource;
  /** Frees the picked file, once the user has answered or left. */
  release?(): Promise<void>;
}

/** A question that the user answers before data becomes layers. */
export type AddQuestion = Unfinished &
  (
    | {next: 'csvMapping'; table: CsvTable}
    | {next: 'sublayers'; offer: ServiceOffer}
    | {next: 'placeModel'; draft: LayerDraft}
  );

/** Where adding data leads the user next. */
export type AddStep =
  AddQuestion | {next: 'layers'} | {next: 'catalog'; catalogId: string};

/** A question holds an open file, so it cannot travel as a route's parameter. */
export const holdQuestion =
  (question: AddQuestion | null): AppThunk =>
  (_dispatch, _getState, resources) => {
    resources.addQuestion = question;
  };

export const heldQuestion: AppThunk<AddQuestion | null> = (
  _dispatch,
  _getState,
  {addQuestion},
) => addQuestion;
