import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {toastShown} from '../../redux/slices/feedbackSlice';
import AppText from '../common/AppText';
import {colors, layout} from '../common/theme';

const SHOWN_MS = 2500;

const Toast = () => {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.feedback.toast);
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      const timer = setTimeout(() => dispatch(toastShown(null)), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);
  return (
    toast && (
      <View
        role="status"
        style={[layout.untouchable, layout.raised, styles.toast]}>
        <AppText size="small" weight="medium" tone="white">
          {toast.text}
        </AppText>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    bottom: '30%',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: 18,
    paddingVertical: 10,
    borderRadius: 20,
    backgroundColor: colors.navy,
    zIndex: 10000,
  },
});

export default Toast;
