import {copyText} from '../../../services/device/clipboard';
import {keepAwake} from '../../../services/device/keepAwake';
import {watchConnection} from '../../../services/device/network';
import {readSettings, writeSettings} from '../../../services/device/settings';
import {buildConfig, setOnline, system} from '../doubles/system';
import {settle} from './support';

test('settings are absent at first, then kept', async () => {
  expect(await readSettings()).toBeNull();
  await writeSettings('{"units":"imperial"}');
  expect(await readSettings()).toBe('{"units":"imperial"}');
});

test('text reaches the clipboard', async () => {
  await copyText('48.100000, 11.500000');
  expect(system.clipboard).toBe('48.100000, 11.500000');
});

test('the screen stays awake until released', () => {
  const release = keepAwake();
  expect(system.keptAwake).toBe(true);
  release();
  expect(system.keptAwake).toBe(false);
});

test('each change of connection is reported once, and no host is asked', async () => {
  const fetch = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new Error('No host'));
  const heard = [];
  const stop = watchConnection(online => heard.push(online));
  await settle();
  [false, false, true].forEach(setOnline);
  stop();
  setOnline(false);
  expect(heard).toEqual([true, false, true]);
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [
    {MAPBOX_TOKEN: 'pk.a ', BACKEND_URL: 'https://maps.example/'},
    false,
    {mapboxToken: 'pk.a', backendUrl: 'https://maps.example'},
  ],
  [
    {MAPBOX_TOKEN: '', BACKEND_URL: ''},
    true,
    {mapboxToken: '', backendUrl: 'http://127.0.0.1:8787'},
  ],
  [
    {MAPBOX_TOKEN: undefined, BACKEND_URL: undefined},
    false,
    {mapboxToken: '', backendUrl: null},
  ],
])('the build config %j, debug %s', (config, debug, expected) => {
  Object.assign(buildConfig, config);
  jest.resetModules();
  const mode = jest.replaceProperty(global, '__DEV__', debug);
  expect(require('../../../services/device/config')).toEqual(expected);
  mode.restore();
});
