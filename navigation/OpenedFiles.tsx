import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useAddFlow} from '../components/addData/useAddFlow';
import {addOfferedFile} from '../redux/actions/addFiles';
import {useAppStore} from '../redux/hooks/storeHooks';
import {toastShown} from '../redux/slices/feedbackSlice';
import {watchOpenedFiles} from '../services/device/openedFiles';
import type {OfferedFile} from '../services/device/types';
import {Route, type RouteParams} from '../models/routes';

interface Props {
  navigation: NavigationContainerRef<RouteParams>;
}

/** An import ends on Layers, and so would close these with what the user has put in them. */
const FORMS: unknown[] = [
  Route.CsvMapping,
  Route.EditMarker,
  Route.Export,
  Route.PlaceModel,
  Route.Plan,
  Route.RenameLayer,
  Route.SaveMeasurement,
  Route.Sublayers,
  Route.TypeCoordinates,
];

/** A listener would also hear the instant between an import's end and its form. */
const LOOK_AGAIN_MS = 200;

/** Adds the files that other apps open with this one, or that are dropped on it, in turn. */
const OpenedFiles = ({navigation}: Props) => {
  const store = useAppStore();
  const follow = useEffectEvent(useAddFlow());

  useEffect(() => {
    let isMounted = true;
    let last = Promise.resolve();
    const isBusy = () =>
      store.getState().feedback.task !== null ||
      FORMS.includes(
        navigation.isReady() && navigation.getCurrentRoute()?.name,
      );
    const open = async (file: OfferedFile) => {
      if (isBusy()) {
        store.dispatch(toastShown(`${file.name} opens once this is done`));
      }
      while (isMounted && isBusy()) {
        await new Promise<void>(resolve => setTimeout(resolve, LOOK_AGAIN_MS));
      }
      if (isMounted) {
        await follow(addOfferedFile(file));
      }
    };
    const stop = watchOpenedFiles(file => {
      last = last.then(() => open(file));
    });
    return () => {
      isMounted = false;
      stop();
    };
  }, [navigation, store]);

  return null;
};

export default OpenedFiles;
