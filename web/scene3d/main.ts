import type {
  Command3d,
  FileAccess3d,
  Item3d,
  Report3d,
} from '../../models/scene3d';
import {loadContent, type Content} from './content';
import {createWidget, matchCamera} from './widget';

const widget = createWidget();
const shown = new Map<string, Promise<Content | void>>();

const tellApp = (report: Report3d): void =>
  (window.ReactNativeWebView ?? window.parent).postMessage(
    JSON.stringify(report),
  );

const reportFault = (ids: string[], fault: {message?: string}): void => {
  const [cause] = String(fault.message ?? fault).split('\n');
  tellApp({
    type: 'fault',
    ids,
    message: `The 3D content cannot be drawn. ${cause}`,
  });
};

const show = (items: Item3d[], files: FileAccess3d): void => {
  const change = async (id: string, apply: (content: Content) => void) => {
    const content = await shown.get(id);
    if (content) {
      apply(content);
      widget.scene.requestRender();
    }
  };
  for (const id of shown.keys()) {
    if (!items.some(item => item.id === id)) {
      change(id, content => content.remove());
      shown.delete(id);
    }
  }
  const strongest = Math.max(0.01, ...items.map(({opacity}) => opacity));
  document.body.style.opacity = String(strongest);
  for (const item of items) {
    const onFault = (fault: {message?: string}) =>
      reportFault([item.id], fault);
    if (!shown.has(item.id)) {
      shown.set(
        item.id,
        loadContent(widget, item, files, onFault).catch(onFault),
      );
    }
    change(item.id, content => content.fade(item.opacity / strongest));
  }
  widget.useDefaultRenderLoop = true;
};

const snapshot = (): string => {
  const {width, height} = widget.canvas;
  const copy = Object.assign(document.createElement('canvas'), {width, height});
  const brush = copy.getContext('2d') as CanvasRenderingContext2D;
  // The canvas can be read only in the turn in which it was drawn.
  widget.scene.requestRender();
  widget.render();
  brush.globalAlpha = Number(document.body.style.opacity);
  brush.drawImage(widget.canvas, 0, 0);
  return copy.toDataURL();
};

let look = () => {};

const obey = (command: Command3d): void => {
  switch (command.type) {
    case 'show':
      return show(command.items, command.files);
    case 'look':
      look = () =>
        innerHeight > 0 &&
        matchCamera(widget, command.viewpoint, command.metresPerPoint);
      return look();
    case 'time':
      widget.clock.currentTime = Cesium.JulianDate.fromDate(
        new Date(command.moment),
      );
      return;
    case 'snapshot':
      return tellApp({type: 'snapshot', uri: snapshot()});
  }
};

// Cesium stops at such an error without naming the content, so the newest is blamed.
widget.scene.renderError.addEventListener((_scene, fault) =>
  reportFault([...shown.keys()].slice(-1), fault),
);
addEventListener('resize', () => look());
// Android's WebView sends to the document, which only a capturing listener hears here.
addEventListener(
  'message',
  ({data, origin}) =>
    ['', location.origin].includes(origin) && obey(JSON.parse(data)),
  true,
);
tellApp({type: 'ready'});
