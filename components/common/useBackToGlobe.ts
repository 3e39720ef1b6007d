import {StackActions, useNavigation} from '@react-navigation/native';

export const useBackToGlobe = (): (() => void) => {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popToTop());
};
