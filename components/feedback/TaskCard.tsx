import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {cancelTask} from '../../redux/actions/tasks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ProgressBar from '../common/ProgressBar';
import {colors, layout} from '../common/theme';
import {useBackButton} from '../common/useBackButton';

const TaskCard = () => {
  const dispatch = useAppDispatch();
  const task = useAppSelector(({feedback}) =>
    feedback.notices.length > 0 ? null : feedback.task,
  );
  const cancel = () => dispatch(cancelTask());
  useBackButton(task !== null, cancel);
  return (
    task && (
      <View aria-modal style={[layout.cover, layout.centred, styles.scrim]}>
        <Card style={styles.card}>
          <View style={layout.row}>
            <ActivityIndicator color={colors.teal} />
            <AppText
              weight="medium"
              tone="navy"
              numberOfLines={3}
              aria-live="polite"
              style={layout.fill}>
              {task.label}
            </AppText>
          </View>
          {task.fraction !== null && <ProgressBar fraction={task.fraction} />}
          <AppButton label="Cancel" look="quiet" onPress={cancel} />
        </Card>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  card: {width: '85%', maxWidth: 400},
});

export default TaskCard;
