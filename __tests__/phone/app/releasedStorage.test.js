import {cpSync, existsSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {screen} from '@testing-library/react-native';
import {writeSettings} from '../../../services/device/settings';
import {documentsFolder} from '../doubles/fs';
import {describeApp, launch, press} from './phoneApp';
import {placesInTile} from './phoneMap';

/** Each folder was written by the app at that version. Never write one again: add another. */
const restore = version => {
  const stored = path.join(__dirname, `../../data/storage-${version}`);
  cpSync(path.join(stored, 'documents'), documentsFolder, {recursive: true});
  const database = path.join(documentsFolder, 'fieldglobe.sqlite');
  if (existsSync(`${database}.gz`)) {
    writeFileSync(database, gunzipSync(readFileSync(`${database}.gz`)));
  }
  return writeSettings(
    readFileSync(path.join(stored, 'settings.json'), 'utf8'),
  );
};

const headline = () => screen.getByTestId('headline');

describeApp(() => {
  test('what storage version 1 holds opens whole', async () => {
    await restore(1);
    const map = await launch();
    expect(map.drawn('markers', 'marker')).toEqual([1.25, -0.5]);

    // A degree of longitude is 55,799 m at 60°N, and 111,319 m on the equator.
    expect(headline()).toHaveTextContent('34.67 mi');
    await press('Redo');
    expect(headline()).toHaveTextContent('69.34 mi');
    for (let step = 0; step < 4; step++) {
      await press('Undo');
    }
    expect(headline()).toHaveTextContent('69.17 mi');
    await press('Exit Measure');

    await press('Layers');
    const rows = screen.getAllByTestId('layer');
    [
      'Line 169.17 mi',
      'wells1 feature · CSV',
      'shifts3 features · CZML.*',
      'surveyMBTiles[^.]*',
      'towns3 features · GeoJSON',
    ].forEach((text, index) =>
      expect(rows[index]).toHaveTextContent(
        new RegExp(`^${text}Opacity 100%(1 feature)*$`),
      ),
    );
    expect(screen.getByRole('switch', {name: 'Show shifts'})).not.toBeChecked();
    await press('Menu for Line 1');
    await press('Table');
    expect(await screen.findByText('111319.491')).toBeOnTheScreen();
    await press('Back');
    await press('Menu for wells');
    await press('Table');
    expect(await screen.findByText('Süd')).toBeOnTheScreen();
    await press('Back');

    await press('Add data');
    await press('Catalog', 'radio');
    await press('region.json');
    expect(screen.getByRole('button', {name: 'Add Soils'})).toBeEnabled();
  });

  test('what storage version 2 holds opens whole', async () => {
    await restore(2);
    const map = await launch();
    expect(map.drawn('markers', 'marker')).toEqual([1.25, -0.5]);
    expect(await placesInTile(4, 8, 5)).toEqual(['10,50', '11,51', '12,52']);

    expect(headline()).toHaveTextContent('34.59 mi');
    await map.tap([-1, 0]);
    expect(screen.getByTestId('task')).toHaveTextContent(/^Point 1, ±14 ft/);
    await press('Undo');
    expect(map.vertices()).toEqual([[-1, 0]]);
    await press('Exit Measure');

    await press('Layers');
    const rows = screen.getAllByTestId('layer');
    // Planimeter: 12,364.03 km² less a cut-out of 1,545.55.
    [/^Area 14,177 mi²/, /^trees50,001 features/, /^towns3 features/].forEach(
      (text, index) => expect(rows[index]).toHaveTextContent(text),
    );
    await press('Menu for towns');
    await press('Table');
    expect(await screen.findByText('Birch')).toBeOnTheScreen();
  });
});
