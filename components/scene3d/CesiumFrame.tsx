import {useEffect, useRef, useState} from 'react';
import {useCamera, type PaneName} from '../../context/CameraContext';
import type {Command3d, Item3d, Report3d} from '../../models/scene3d';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectMoments3d} from '../../redux/selectors/time';
import {layersChanged} from '../../redux/slices/layersSlice';
import {fileAccess3d, pageUrl3d} from '../../services/device/page3d';
import {layerPath} from '../../services/layers/layerFiles';
import WebFrame from '../common/WebFrame';
import type {WebFrameHandle} from '../common/webFrameProps';

interface Props {
  pane: PaneName;
  items: Item3d[];
  localOrigin: string;
}

const CesiumFrame = ({pane, items, localOrigin}: Props) => {
  const dispatch = useAppDispatch();
  const camera = useCamera();
  const moments = useAppSelector(selectMoments3d);
  const frame = useRef<WebFrameHandle>(null);
  const takeSnapshot = useRef<(uri: string) => void>(null);
  // New each time the page loads, so that it is told everything again.
  const [page, setPage] = useState<{send(command: Command3d): void}>();

  const hear = (message: string) => {
    const report: Report3d = JSON.parse(message);
    if (report.type === 'ready') {
      setPage({send: command => frame.current?.post(JSON.stringify(command))});
    } else if (report.type === 'snapshot') {
      takeSnapshot.current?.(report.uri);
    } else if (report.type === 'gap') {
      dispatch(layersChanged([{id: report.id, error: report.message}]));
    } else {
      dispatch(
        layersChanged(
          report.ids.map(id => ({id, status: 'error', error: report.message})),
        ),
      );
    }
  };

  useEffect(() => {
    const look = () => {
      const metresPerPoint = camera.scale.get();
      if (metresPerPoint) {
        page?.send({
          type: 'look',
          viewpoint: camera.viewpoint.get(),
          metresPerPoint,
        });
      }
    };
    look();
    return camera.scale.subscribe(look);
  }, [camera, page]);

  useEffect(() => {
    let isCurrent = true;
    fileAccess3d(
      localOrigin,
      items.map(item => layerPath(item)),
    ).then(files => isCurrent && page?.send({type: 'show', items, files}));
    return () => {
      isCurrent = false;
    };
  }, [page, items, localOrigin]);

  useEffect(() => page?.send({type: 'time', moments}), [page, moments]);

  useEffect(() => {
    const snapshot = () =>
      new Promise<string>(resolve => {
        takeSnapshot.current = resolve;
        page?.send({type: 'snapshot'});
      });
    return page && camera.addPane(pane, {snapshot});
  }, [camera, page, pane]);

  return (
    <WebFrame
      ref={frame}
      url={pageUrl3d(localOrigin)}
      title="3D content"
      onMessage={hear}
    />
  );
};

export default CesiumFrame;
