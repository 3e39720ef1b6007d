import {StyleSheet, View} from 'react-native';
import {answerNotice} from '../../redux/actions/notices';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';

const NoticeSheet = () => {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.feedback.notices[0]);
  if (!notice) {
    return null;
  }
  const {id, title, body, action, options} = notice;
  const answer = (index: number | null) => () =>
    dispatch(answerNotice(id, index));
  return (
    <Sheet key={id} title={title} onClose={answer(null)}>
      {body ? <AppText selectable>{body}</AppText> : null}
      {options ? (
        <View style={styles.menu}>
          {options.map((option, index) => (
            <ListRow key={index} {...option} onPress={answer(index)} />
          ))}
        </View>
      ) : (
        <AppButton
          label={action?.label ?? 'OK'}
          icon={action?.icon}
          look={action?.isDestructive ? 'danger' : 'main'}
          onPress={answer(0)}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({menu: {marginHorizontal: -12}});

export default NoticeSheet;
