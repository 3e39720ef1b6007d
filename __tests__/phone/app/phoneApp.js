import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import App from '../../../App';
import {writeSettings} from '../../../services/device/settings';
import {describeOnBothPlatforms} from '../device/support';
import {chooseFile} from '../doubles/documents';
import {mountMap} from './phoneMap';

configure({asyncUtilTimeout: 20_000});

const connect = jest.spyOn(
  require('../../../services/device/phone/connection'),
  'connect',
);

export const pause = (ms = 30) =>
  act(() => new Promise(resolve => setTimeout(resolve, ms)));

export const press = async (name, role = 'button') => {
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));
  await pause(0);
};

export const launch = () => {
  render(<App />);
  return mountMap();
};

/** Ends the app as the system does: its files stay, and nothing else. */
export const kill = async () => {
  await pause();
  screen.unmount();
  await Promise.allSettled(
    connect.mock.results.map(async ({value}) => (await value).close()),
  );
  connect.mockClear();
};

export const restart = async () => {
  await kill();
  return launch();
};

export const startFile = async ({name, content}) => {
  await press('Add data');
  chooseFile(name, content);
  await press('Choose a file');
};

/** Ends on the Layers screen. */
export const addFile = async file => {
  await startFile(file);
  await screen.findByRole('button', {
    name: `Menu for ${file.name.split('.')[0]}`,
  });
};

export const describeApp = body =>
  describeOnBothPlatforms(os => {
    beforeEach(() => writeSettings('{}'));
    afterEach(kill);
    body(os);
  });
