import {StyleSheet} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {toastShown} from '../../redux/slices/feedbackSlice';
import {settingsChanged} from '../../redux/slices/settingsSlice';
import IconButton from '../common/IconButton';
import {colors} from '../common/theme';

const SnapButton = () => {
  const dispatch = useAppDispatch();
  const snaps = useAppSelector(state => state.settings.snaps);
  const toggle = () => {
    dispatch(settingsChanged({snaps: !snaps}));
    dispatch(toastShown(`Snap to layers is ${snaps ? 'off' : 'on'}`));
  };
  return (
    <IconButton
      icon="snap"
      label="Snap to layers"
      tone={snaps ? 'white' : 'deepBlue'}
      isOn={snaps}
      isFloating
      onPress={toggle}
      style={snaps && styles.on}
    />
  );
};

const styles = StyleSheet.create({on: {backgroundColor: colors.teal}});

export default SnapButton;
