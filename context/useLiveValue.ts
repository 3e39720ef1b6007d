import {useSyncExternalStore} from 'react';
import type {LiveValue} from '../utils/liveValue';

export const useLiveValue = <Value>({
  subscribe,
  get,
}: LiveValue<Value>): Value => useSyncExternalStore(subscribe, get);

/** Renders again only when what `pick` gives changes, so it must give a primitive. */
export const useLivePart = <Value, Part>(
  live: LiveValue<Value>,
  pick: (value: Value) => Part,
): Part => useSyncExternalStore(live.subscribe, () => pick(live.get()));
