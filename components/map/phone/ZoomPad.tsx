import {useEffect, useRef, useState} from 'react';
import {useCamera} from '../../../context/CameraContext';
import type {ScreenPoint} from '../../../models/geo';
import type {Viewpoint} from '../../../models/mapState';
import {DOUBLE_TAP_MS} from '../../common/TapShield';
import DragPad from './DragPad';

interface Props {
  /** Where the map was just tapped. */
  centre: ScreenPoint;
  onZoomStart(): void;
  onDone(): void;
}

const POINTS_PER_LEVEL = 100;

/** Zooms with one finger. Mapbox cannot, since on Android it never sees the first tap end. */
const ZoomPad = ({centre, onZoomStart, onDone}: Props) => {
  const {map, viewpoint} = useCamera();
  const [isHeld, setIsHeld] = useState(false);
  const start = useRef<Viewpoint>(null);

  useEffect(() => {
    if (!isHeld) {
      const timer = setTimeout(onDone, DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [centre, isHeld, onDone]);

  const zoom = (_right: number, down: number) => {
    if (!start.current) {
      start.current = viewpoint.get();
      onZoomStart();
    }
    map
      .get()
      ?.moveTo(
        {...start.current, zoom: start.current.zoom + down / POINTS_PER_LEVEL},
        0,
      );
  };
  const release = () => {
    start.current = null;
    setIsHeld(false);
  };

  return (
    <DragPad
      name="zoom"
      centre={centre}
      onTouch={() => setIsHeld(true)}
      onDrag={zoom}
      onLift={release}
    />
  );
};

export default ZoomPad;
