import {StyleSheet, View} from 'react-native';
import type {DraftSelection} from '../../models/measurement';
import {editDraft, startMoving} from '../../redux/actions/draft';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {partSelected} from '../../redux/slices/draftSlice';
import {deleteVertex} from '../../services/measure/edits';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import {colors, layout} from '../common/theme';
import GpsButton from './GpsButton';

interface Props {
  selection: DraftSelection;
}

const VertexBar = ({selection: {part, index}}: Props) => {
  const dispatch = useAppDispatch();
  const leave = part === 'moving' ? 'Cancel' : 'Done';
  return (
    <View style={[layout.bar, styles.bar]}>
      <AppText
        size="small"
        weight="bold"
        tone="navy"
        isCompact
        style={styles.name}>
        Point {index + 1}
      </AppText>
      {part === 'moving' ? (
        <GpsButton />
      ) : (
        <>
          <IconButton
            icon="move"
            label="Move point"
            caption="Move"
            onPress={() => dispatch(startMoving(index))}
          />
          <IconButton
            icon="remove"
            label="Delete point"
            caption="Delete"
            tone="danger"
            onPress={() => dispatch(editDraft(deleteVertex({ring: 0, index})))}
          />
        </>
      )}
      <IconButton
        icon="close"
        label={leave}
        caption={leave}
        onPress={() => dispatch(partSelected(null))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {borderRadius: 8, backgroundColor: colors.tealTint},
  name: {flexGrow: 1, paddingLeft: 14},
});

export default VertexBar;
