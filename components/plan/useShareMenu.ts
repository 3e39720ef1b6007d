import {useNavigation} from '@react-navigation/native';
import type {Plot} from '../../models/plot';
import {Route} from '../../models/routes';
import {sharePlots} from '../../redux/actions/plotFiles';
import {useAppDispatch} from '../../redux/hooks/storeHooks';

/** Offers measurements as a plan or as a file. */
export const useShareMenu = (): ((plots: Plot[]) => void) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return plots =>
    dispatch(
      sharePlots(plots, title =>
        navigation.navigate(Route.Plan, {title, plots}),
      ),
    );
};
