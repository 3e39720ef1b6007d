import {cpSync} from 'node:fs';
import path from 'node:path';
import {render, screen} from '@testing-library/react-native';
import Database from 'better-sqlite3';
import App from '../../../App';
import {TOWNS} from '../../support/testFiles';
import {documentsFolder} from '../doubles/fs';
import {addFile, describeApp, kill, launch, press} from './phoneApp';
import {nativeViews, placesInTile} from './phoneMap';

const STORED = path.join(__dirname, '../../data/storage-1/documents');
const TOWNS_ID = '084e5b7f-e869-43b5-ba35-85a930bbbd78';

const drawnFiles = () =>
  nativeViews(/RNMBXShapeSource/).filter(({url}) => url?.includes('drawn-'));

/** Ends the app before its map has drawn. */
const dieWhileStarting = async () => {
  render(<App />);
  await screen.findByRole('button', {name: 'Layers'});
  await kill();
};

describeApp(() => {
  test('a layer that version 1 thinned comes back whole, as tiles', async () => {
    cpSync(STORED, documentsFolder, {recursive: true});
    const db = new Database(path.join(documentsFolder, 'fieldglobe.sqlite'));
    // A crowd of points on the spot of the last town.
    db.exec(`
      WITH RECURSIVE ids (id) AS (SELECT 4 UNION ALL SELECT id + 1 FROM ids WHERE id < 50001)
      INSERT INTO features
      SELECT layerId, id, geometry, '{}', NULL FROM ids, features
      WHERE layerId = '${TOWNS_ID}' AND featureId = 3;
      UPDATE layers SET featureCount = 50001,
        content = '{"type":"features","thinning":{"featureStep":2,"vertexStep":1}}'
      WHERE id = '${TOWNS_ID}'`);
    db.close();

    await launch();
    expect(await placesInTile(4, 8, 5)).toEqual(['10,50', '11,51', '12,52']);
  });

  test('after two starts that die, the next offers to hide the layers', async () => {
    await launch();
    await addFile(TOWNS);
    await kill();
    await dieWhileStarting();
    await launch();
    expect(drawnFiles()).toHaveLength(1);
    await kill();

    await dieWhileStarting();
    await dieWhileStarting();
    await launch();
    expect(await screen.findByText(/layers hidden\?/)).toBeOnTheScreen();
    expect(drawnFiles()).toEqual([]);
    await press('Hide the layers');
    await press('Layers');
    expect(screen.getByRole('switch', {name: 'Show towns'})).not.toBeChecked();
    expect(screen.getByText(/3 features/)).toBeOnTheScreen();
  });
});
