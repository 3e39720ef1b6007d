import {useLiveValue} from '../../../context/useLiveValue';
import type {MapCanvasProps} from '../mapCanvasProps';
import SceneSource from './SceneSource';

type Props = Pick<MapCanvasProps, 'scene' | 'overlays'>;

const SceneStack = ({scene, overlays}: Props) =>
  [...scene, ...useLiveValue(overlays)].map((entry, slot) => (
    <SceneSource key={entry.id} entry={entry} slot={slot} />
  ));

export default SceneStack;
