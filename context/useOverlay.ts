import {useEffect} from 'react';
import type {SceneEntry} from '../models/scene';
import {useCamera} from './CameraContext';

/** Draws an entry over the scene while the component is mounted. */
export const useOverlay = (entry: SceneEntry | null): void => {
  const {showOverlay, hideOverlay} = useCamera();
  const id = entry?.id;
  useEffect(
    () => (entry ? showOverlay(entry) : undefined),
    [showOverlay, entry],
  );
  useEffect(() => (id ? () => hideOverlay(id) : undefined), [hideOverlay, id]);
};
