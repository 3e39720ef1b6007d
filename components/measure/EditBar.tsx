import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {editDraft} from '../../redux/actions/draft';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectMovingVertex, selectOutline} from '../../redux/selectors/draft';
import {editRedone, editUndone} from '../../redux/slices/draftSlice';
import {clearDraft} from '../../services/measure/edits';
import {canRedo, canUndo} from '../../services/measure/history';
import {whatIsMissing} from '../../services/measure/summary';
import IconButton from '../common/IconButton';
import RoundAction from '../common/RoundAction';
import {layout} from '../common/theme';

interface Props {
  onAdd(): void;
}

const EditBar = ({onAdd}: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const history = useAppSelector(state => state.draft.history);
  const outline = useAppSelector(selectOutline);
  const isMoving = useAppSelector(selectMovingVertex) !== null;
  return (
    <View style={layout.bar}>
      <IconButton
        icon="undo"
        label="Undo"
        caption="Undo"
        isDisabled={!canUndo(history)}
        onPress={() => dispatch(editUndone())}
      />
      <IconButton
        icon="redo"
        label="Redo"
        caption="Redo"
        isDisabled={!canRedo(history)}
        onPress={() => dispatch(editRedone())}
      />
      {isMoving ? (
        <RoundAction
          icon="check"
          caption="Place"
          label="Place at the crosshair"
          onPress={onAdd}
        />
      ) : (
        <RoundAction
          icon="add"
          caption="Add"
          label="Add at the crosshair"
          onPress={onAdd}
        />
      )}
      <IconButton
        icon="clear"
        label="Clear"
        caption="Clear"
        isDisabled={outline.rings[0].length === 0}
        onPress={() => dispatch(editDraft(clearDraft))}
      />
      <IconButton
        icon="save"
        label="Save"
        caption="Save"
        isDisabled={whatIsMissing(outline) !== null}
        onPress={() => navigation.navigate('SaveMeasurement')}
      />
    </View>
  );
};

export default EditBar;
