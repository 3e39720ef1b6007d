import Add from 'lucide-static/icons/plus.svg';
import AddData from 'lucide-static/icons/circle-plus.svg';
import Back from 'lucide-static/icons/arrow-left.svg';
import Basemaps from 'lucide-static/icons/map.svg';
import Camera from 'lucide-static/icons/camera.svg';
import CameraOff from 'lucide-static/icons/camera-off.svg';
import Catalog from 'lucide-static/icons/library.svg';
import Chart from 'lucide-static/icons/chart-column.svg';
import Check from 'lucide-static/icons/check.svg';
import Checked from 'lucide-static/icons/square-check.svg';
import Clear from 'lucide-static/icons/eraser.svg';
import Close from 'lucide-static/icons/x.svg';
import Copy from 'lucide-static/icons/copy.svg';
import CutOut from 'lucide-static/icons/scissors.svg';
import Down from 'lucide-static/icons/chevron-down.svg';
import Download from 'lucide-static/icons/download.svg';
import Drag from 'lucide-static/icons/grip-vertical.svg';
import Edit from 'lucide-static/icons/pencil.svg';
import Export from 'lucide-static/icons/image.svg';
import Extent from 'lucide-static/icons/scan.svg';
import File from 'lucide-static/icons/file-up.svg';
import Finish from 'lucide-static/icons/flag.svg';
import Folder from 'lucide-static/icons/folder.svg';
import Hidden from 'lucide-static/icons/eye-off.svg';
import Info from 'lucide-static/icons/info.svg';
import Keyboard from 'lucide-static/icons/keyboard.svg';
import Layers from 'lucide-static/icons/layers.svg';
import Left from 'lucide-static/icons/chevron-left.svg';
import Link from 'lucide-static/icons/link.svg';
import List from 'lucide-static/icons/list.svg';
import Locate from 'lucide-static/icons/locate-fixed.svg';
import Model from 'lucide-static/icons/box.svg';
import More from 'lucide-static/icons/ellipsis-vertical.svg';
import Move from 'lucide-static/icons/move.svg';
import Offline from 'lucide-static/icons/wifi-off.svg';
import Pause from 'lucide-static/icons/pause.svg';
import Pin from 'lucide-static/icons/map-pin.svg';
import Play from 'lucide-static/icons/play.svg';
import Redo from 'lucide-static/icons/redo-2.svg';
import Remove from 'lucide-static/icons/trash-2.svg';
import Right from 'lucide-static/icons/chevron-right.svg';
import Ruler from 'lucide-static/icons/ruler.svg';
import Save from 'lucide-static/icons/save.svg';
import Search from 'lucide-static/icons/search.svg';
import Sensor from 'lucide-static/icons/scan-eye.svg';
import Settings from 'lucide-static/icons/settings.svg';
import Share from 'lucide-static/icons/share-2.svg';
import Shown from 'lucide-static/icons/eye.svg';
import Slide from 'lucide-static/icons/chevrons-left-right.svg';
import Snap from 'lucide-static/icons/magnet.svg';
import Swipe from 'lucide-static/icons/columns-2.svg';
import Table from 'lucide-static/icons/table.svg';
import Time from 'lucide-static/icons/clock.svg';
import Tools from 'lucide-static/icons/layout-grid.svg';
import Unchecked from 'lucide-static/icons/square.svg';
import Undo from 'lucide-static/icons/undo-2.svg';
import Up from 'lucide-static/icons/chevron-up.svg';
import Walk from 'lucide-static/icons/footprints.svg';
import Warning from 'lucide-static/icons/triangle-alert.svg';
import Crosshair from './crosshair.svg';
import Needle from './needle.svg';

export const ICONS = {
  add: Add,
  addData: AddData,
  back: Back,
  basemaps: Basemaps,
  camera: Camera,
  cameraOff: CameraOff,
  catalog: Catalog,
  chart: Chart,
  check: Check,
  checked: Checked,
  clear: Clear,
  close: Close,
  copy: Copy,
  crosshair: Crosshair,
  cutOut: CutOut,
  down: Down,
  download: Download,
  drag: Drag,
  edit: Edit,
  export: Export,
  extent: Extent,
  file: File,
  finish: Finish,
  folder: Folder,
  hidden: Hidden,
  info: Info,
  keyboard: Keyboard,
  layers: Layers,
  left: Left,
  link: Link,
  list: List,
  locate: Locate,
  model: Model,
  more: More,
  move: Move,
  needle: Needle,
  offline: Offline,
  pause: Pause,
  pin: Pin,
  play: Play,
  redo: Redo,
  remove: Remove,
  right: Right,
  ruler: Ruler,
  save: Save,
  search: Search,
  sensor: Sensor,
  settings: Settings,
  share: Share,
  shown: Shown,
  slide: Slide,
  snap: Snap,
  swipe: Swipe,
  table: Table,
  time: Time,
  tools: Tools,
  unchecked: Unchecked,
  undo: Undo,
  up: Up,
  walk: Walk,
  warning: Warning,
};

export type IconName = keyof typeof ICONS;
