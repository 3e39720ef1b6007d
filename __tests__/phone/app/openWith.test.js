import fs from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {TOWNS} from '../../support/testFiles';
import {PROVIDER, documentsFolder, sandbox} from '../doubles/fs';
import {describeApp, launch, pause, press} from './phoneApp';

const GATE = {
  name: 'Süd #2.kml',
  content:
    '<kml><Placemark><Point><coordinates>11,48</coordinates></Point></Placemark></kml>',
};

describeApp(os => {
  beforeEach(() => Linking.addEventListener.mockClear());
  const inbox = path.join(os === 'ios' ? documentsFolder : sandbox, 'Inbox');
  /** As SceneDelegate.swift and MainActivity.kt pass it on. */
  const attachment = ({name, content}) => {
    const file = path.join(inbox, os === 'ios' ? name : '4711');
    fs.mkdirSync(inbox, {recursive: true});
    fs.writeFileSync(file, content);
    const facts = JSON.stringify({name, size: content.length});
    return os === 'ios'
      ? pathToFileURL(file).href
      : `${PROVIDER}${encodeURI(file)}#${encodeURIComponent(facts)}`;
  };
  const open = url =>
    act(async () =>
      Linking.addEventListener.mock.calls.forEach(([, hear]) => hear({url})),
    );
  const findLayer = name =>
    screen.findByRole('button', {name: `Menu for ${name}`});

  test('an attachment opens once, from cold and while running, and leaves no copy', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(attachment(TOWNS));
    await launch();
    await findLayer('towns');
    await open(attachment(GATE));
    await findLayer('Süd #2');
    expect(screen.getAllByTestId('layer')).toHaveLength(2);
    expect(fs.readdirSync(inbox)).toEqual(os === 'ios' ? [] : ['4711']);
  });

  test('it waits for a form, so that nothing typed is lost', async () => {
    await launch();
    await press('Measure');
    await press('Type coordinates');
    await open(attachment(GATE));
    await pause(300);
    fireEvent.changeText(screen.getByDisplayValue(''), '0, 0');
    await press('Add points');
    expect(await findLayer('Süd #2')).toBeOnTheScreen();
  });

  test('one that cannot be read is named', async () => {
    await launch();
    await open(attachment({name: 'notes.gpx', content: 'hello'}));
    expect(
      await screen.findByText('Could not open notes.gpx'),
    ).toBeOnTheScreen();
  });
});
