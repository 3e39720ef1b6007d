import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {Route} from '../../models/routes';
import {
  holdQuestion,
  heldQuestion,
  type AddQuestion,
  type AddStep,
} from '../../redux/actions/addSteps';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import type {AsyncThunk} from '../../redux/store/createStore';

const QUESTION_SCREENS = {
  csvMapping: Route.CsvMapping,
  sublayers: Route.Sublayers,
  placeModel: Route.PlaceModel,
} as const;

/** Runs a step of adding data, and goes wherever that leads. */
export const useAddFlow = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return async (work: AsyncThunk<AddStep | undefined>): Promise<void> => {
    Keyboard.dismiss();
    const step = await dispatch(work);
    if (step?.next === 'layers') {
      // The globe's route is kept so that the map is not mounted again, and a
      // portal's so that Back leads to its results.
      navigation.dispatch(({routes}) => {
        const kept = routes
          .filter(({name}, index) => index === 0 || name === Route.Portal)
          .map(({key, name, params}) => ({key, name, params}));
        return CommonActions.reset({
          index: kept.length,
          routes: [...kept, {name: Route.Layers}],
        });
      });
    } else if (step?.next === 'catalog') {
      navigation.navigate(Route.Catalog, {catalogId: step.catalogId});
    } else if (step) {
      dispatch(holdQuestion(step));
      navigation.navigate(QUESTION_SCREENS[step.next]);
    }
  };
};

/** The question that opened this screen. Its file is freed when the screen closes. */
export const useAddQuestion = <Next extends AddQuestion['next']>() => {
  const dispatch = useAppDispatch();
  const [question] = useState(
    () => dispatch(heldQuestion) as Extract<AddQuestion, {next: Next}>,
  );
  useEffect(
    () => () => {
      dispatch(holdQuestion(null));
      question.release?.();
    },
    [dispatch, question],
  );
  return question;
};
