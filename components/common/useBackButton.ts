import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Takes over Android's Back while `isActive`. */
export const useBackButton = (isActive: boolean, onBack: () => void): void => {
  const handle = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (isActive) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handle(),
      );
      return () => subscription.remove();
    }
  }, [isActive]);
};
