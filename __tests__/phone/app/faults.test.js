import {cpSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import Database from 'better-sqlite3';
import {TOWNS, mbtilesFile, squareFile} from '../../support/testFiles';
import {filesOnDisk} from '../device/support';
import {RNFSManager, documentsFolder, sandbox} from '../doubles/fs';
import {NitroSQLite} from '../doubles/sqlite';
import {
  addFile,
  describeApp,
  kill,
  launch,
  press,
  restart,
  startFile,
} from './phoneApp';
import {nativeViews} from './phoneMap';

const userFiles = () =>
  filesOnDisk().filter(name => !name.startsWith('fieldglobe.sqlite'));
const layerNames = () =>
  screen.queryAllByTestId('layer-name').map(({props}) => props.children);

const countRows = table => {
  const db = new Database(path.join(documentsFolder, 'fieldglobe.sqlite'));
  const count = db.prepare(`SELECT count(*) FROM ${table}`).pluck().get();
  db.close();
  return count;
};

/** Runs `act` in place of the first write whose SQL matches. */
const onWrite = (pattern, act) => {
  const write = NitroSQLite.executeBatchAsync;
  const spy = jest
    .spyOn(NitroSQLite, 'executeBatchAsync')
    .mockImplementation(async (name, commands) => {
      if (!commands.some(({query}) => pattern.test(query))) {
        return write(name, commands);
      }
      spy.mockRestore();
      return act(() => write(name, commands));
    });
};

const diskFull = () => {
  throw new Error('database or disk is full');
};

describeApp(os => {
  test('killed during an import, the app comes back with no half layer and no stray file', async () => {
    const asKilled = path.join(sandbox, `killed-${os}`);
    await launch();
    await addFile(squareFile('red', '#ff0000'));
    const before = userFiles();
    onWrite(/INTO features/, write =>
      write().finally(() =>
        cpSync(documentsFolder, asKilled, {recursive: true}),
      ),
    );
    await addFile(TOWNS);
    await kill();
    rmSync(documentsFolder, {recursive: true});
    cpSync(asKilled, documentsFolder, {recursive: true});
    expect(countRows('features')).toBe(4);

    await launch();
    await press('Layers');
    expect([layerNames(), countRows('features'), userFiles()]).toEqual([
      ['red'],
      1,
      before,
    ]);
  });

  test('an import onto a full disk names the cause and leaves nothing', async () => {
    await launch();
    RNFSManager.appendFile.mockRejectedValueOnce(
      new Error('ENOSPC: No space left on device'),
    );
    await startFile(TOWNS);
    expect(await screen.findByText(/storage|space/i)).toBeOnTheScreen();
    await waitFor(() =>
      expect([countRows('layers'), userFiles()]).toEqual([0, []]),
    );
  });

  test('a save that fails says so, and keeps the draft', async () => {
    const map = await launch();
    await press('Measure');
    await map.tap([0, 0], [1, 0]);
    await press('Save');
    onWrite(/INTO measurements/, diskFull);
    await press('Save layer');
    await screen.findByText('Could not save the measurement');
    await restart();
    expect(screen.getByTestId('headline')).toHaveTextContent('111.3 km');
    expect(countRows('layers')).toBe(0);
  });

  test('a reorder that fails is taken back', async () => {
    await launch();
    await addFile(squareFile('red', '#ff0000'));
    await addFile(TOWNS);
    onWrite(/INTO layers/, diskFull);
    fireEvent(
      screen.getByRole('button', {name: 'Drag red'}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'raise'}},
    );
    await press('OK');
    expect(layerNames()).toEqual(['towns', 'red']);
  });

  test('with their files deleted, features are drawn again and only the tile layer is in error', async () => {
    await launch();
    await addFile(TOWNS);
    await addFile(mbtilesFile('survey', [[0, 0, 0]]));
    rmSync(path.join(documentsFolder, 'layers'), {recursive: true});
    await restart();
    const [{url}] = nativeViews(/RNMBXShapeSource/);
    expect(JSON.parse(readFileSync(fileURLToPath(url))).features).toHaveLength(
      3,
    );
    await press('Layers');
    const [survey, towns] = screen.getAllByTestId('layer');
    expect(survey).toHaveTextContent(/file is gone/);
    expect(towns).not.toHaveTextContent(/file is gone/);
  });

  test('removing a layer removes its features and files', async () => {
    await launch();
    await addFile(TOWNS);
    await press('Menu for towns');
    await press('Remove');
    await press('Remove layer');
    await screen.findByText('No layers yet');
    expect([countRows('features'), userFiles()]).toEqual([0, []]);
  });
});
