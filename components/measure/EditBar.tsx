import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Route} from '../../models/routes';
import {editDraft} from '../../redux/actions/draft';
import {finishWalk} from '../../redux/actions/draftGps';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {
  selectIsRecording,
  selectIsWalking,
  selectOutline,
} from '../../redux/selectors/draft';
import {editRedone, editUndone} from '../../redux/slices/draftSlice';
import {clearDraft} from '../../services/measure/edits';
import {canRedo, canUndo} from '../../services/measure/history';
import {pointCount} from '../../services/measure/outline';
import {whatIsMissing} from '../../services/measure/summary';
import IconButton from '../common/IconButton';
import {layout} from '../common/theme';
import MainAction from './MainAction';

interface Props {
  onAdd(): void;
}

const EditBar = ({onAdd}: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const history = useAppSelector(state => state.draft.history);
  const outline = useAppSelector(selectOutline);
  const isWalking = useAppSelector(selectIsWalking);
  const isRecording = useAppSelector(selectIsRecording);
  return (
    <View style={layout.bar}>
      <IconButton
        icon="undo"
        label="Undo"
        caption="Undo"
        isRepeatable
        isDisabled={isRecording || !canUndo(history)}
        onPress={() => dispatch(editUndone())}
      />
      <IconButton
        icon="redo"
        label="Redo"
        caption="Redo"
        isRepeatable
        isDisabled={isRecording || !canRedo(history)}
        onPress={() => dispatch(editRedone())}
      />
      <MainAction onAdd={onAdd} />
      <IconButton
        icon="clear"
        label="Clear"
        caption="Clear"
        isDisabled={isRecording || pointCount(outline) === 0}
        onPress={() => dispatch(editDraft(clearDraft))}
      />
      {isWalking ? (
        <IconButton
          icon="finish"
          label="Finish"
          caption="Finish"
          tone="tealText"
          onPress={() => dispatch(finishWalk())}
        />
      ) : (
        <IconButton
          icon="save"
          label="Save"
          caption="Save"
          isDisabled={whatIsMissing(outline) !== null}
          onPress={() => navigation.navigate(Route.SaveMeasurement)}
        />
      )}
    </View>
  );
};

export default EditBar;
