import {cpSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {screen} from '@testing-library/react-native';
import {writeSettings} from '../../../services/device/settings';
import {documentsFolder} from '../doubles/fs';
import {describeApp, launch, press} from './phoneApp';

// Written by the app at storage version 1. Never write it again: add a folder per version.
const STORED = path.join(__dirname, '../../data/storage-1');

const headline = () => screen.getByTestId('headline');

describeApp(() => {
  test('what storage version 1 holds opens whole', async () => {
    cpSync(path.join(STORED, 'documents'), documentsFolder, {recursive: true});
    await writeSettings(
      readFileSync(path.join(STORED, 'settings.json'), 'utf8'),
    );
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
});
