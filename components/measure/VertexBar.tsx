import type {DraftSelection} from '../../models/measurement';
import {editDraft, startMoving} from '../../redux/actions/draft';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectDraft} from '../../redux/selectors/draft';
import {fixAwaited, partSelected} from '../../redux/slices/draftSlice';
import {formatLatLon, formatUtm} from '../../services/coordinates/format';
import {deleteVertex} from '../../services/measure/edits';
import {pointNumber} from '../../services/measure/outline';
import {formatAccuracy} from '../../services/measure/units';
import IconButton from '../common/IconButton';
import TaskBar from './TaskBar';
import {useWayTo} from './useFixText';

interface Props {
  selection: DraftSelection;
}

const VertexBar = ({selection}: Props) => {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  const {units, coordFormat} = useAppSelector(state => state.settings);
  const {position, accuracyM} = draft.rings[selection.ring][selection.index];
  const isMoving = selection.part === 'moving';
  const leave = isMoving ? 'Cancel' : 'Done';
  const accuracy = accuracyM ? `, ${formatAccuracy(accuracyM, units)}` : '';
  return (
    <TaskBar
      title={`Point ${pointNumber(draft, selection)}${accuracy}`}
      lines={[
        (coordFormat === 'utm' ? formatUtm : formatLatLon)(position),
        useWayTo(position),
      ]}>
      {isMoving ? (
        <IconButton
          icon="pin"
          label="Add at my GPS position"
          caption="GPS"
          onPress={() => dispatch(fixAwaited(true))}
        />
      ) : (
        <>
          <IconButton
            icon="move"
            label="Move point"
            caption="Move"
            onPress={() => dispatch(startMoving(selection))}
          />
          <IconButton
            icon="remove"
            label="Delete point"
            caption="Delete"
            tone="danger"
            onPress={() => dispatch(editDraft(deleteVertex(selection)))}
          />
        </>
      )}
      <IconButton
        icon="close"
        label={leave}
        caption={leave}
        onPress={() => dispatch(partSelected(null))}
      />
    </TaskBar>
  );
};

export default VertexBar;
