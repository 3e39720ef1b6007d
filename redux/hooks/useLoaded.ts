import {useEffect, useState} from 'react';
import {messageOf} from '../../utils/errors';
import type {AsyncThunk} from '../store/createStore';
import {useAppDispatch} from './storeHooks';

type Load<Value> = (signal: AbortSignal) => AsyncThunk<Value>;

export interface Loaded<Value> {
  /** Stays while its successor loads. */
  value?: Value;
  error?: string;
  isLoading: boolean;
  retry(): void;
}

/** Runs `load` whenever it changes. The reply to an older one is ignored. */
export const useLoaded = <Value>(
  load: Load<Value>,
  delayMs = 0,
): Loaded<Value> => {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{
    load?: Load<Value>;
    attempt?: number;
    value?: Value;
    error?: string;
  }>({});

  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const result = await dispatch(load(controller.signal)).then(
        value => ({value}),
        error => ({error: messageOf(error)}),
      );
      if (!controller.signal.aborted) {
        setOutcome({...result, load, attempt});
      }
    }, delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [dispatch, load, delayMs, attempt]);

  const isLoading = outcome.load !== load || outcome.attempt !== attempt;
  return {
    value: outcome.value,
    error: isLoading ? undefined : outcome.error,
    isLoading,
    retry: () => setAttempt(attempt + 1),
  };
};
