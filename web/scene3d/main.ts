import type {
  Command3d,
  FileAccess3d,
  Item3d,
  Report3d,
} from '../../models/scene3d';
import {isWebAddress} from '../../services/layers/isRemote';
import {causeOf} from './causeOf';
import {loadContent} from './content';
import {retrying, type Content, type OnFault} from './retrying';
import {createWidget, matchCamera} from './widget';

const widget = createWidget();
const shown = new Map<string, Promise<Content | void>>();
let moments: Record<string, number> = {};

const tellApp = (report: Report3d): void =>
  (window.ReactNativeWebView ?? window.parent).postMessage(
    JSON.stringify(report),
  );

const reportFault = (ids: string[], fault: {message?: string}): void =>
  tellApp({
    type: 'fault',
    ids,
    message: `The 3D content cannot be drawn. ${causeOf(fault, location.origin)}`,
  });

const open = async (
  item: Item3d,
  files: FileAccess3d,
): Promise<Content | void> => {
  const {id} = item;
  const load = (onGap: OnFault) =>
    loadContent(widget, item, {files, moment: () => moments[id] ?? 0, onGap});
  const reportGap = (fault: {message?: string} | null) =>
    tellApp({
      type: 'gap',
      id,
      message:
        fault &&
        `Some 3D content did not load. ${causeOf(fault, location.origin)}`,
    });
  const fail: OnFault = fault => reportFault([id], fault);
  return isWebAddress(item.address)
    ? retrying(load, reportGap)
    : load(item.type === 'model' ? fail : reportGap).catch(fail);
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
    if (!shown.has(item.id)) {
      shown.set(item.id, open(item, files));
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
      moments = command.moments;
      return widget.scene.requestRender();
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
