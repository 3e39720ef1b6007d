import fs from 'node:fs';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {dependencies, devDependencies} from '../../../package.json';

export const root = path.join(__dirname, '../../..');
export const packages = {...dependencies, ...devDependencies};
export const read = file => fs.readFileSync(path.join(root, file), 'utf8');

export const libraryFiles = (folder, pattern) =>
  Object.keys(packages)
    .map(name => `node_modules/${name}/${folder}`)
    .filter(each => fs.existsSync(path.join(root, each)))
    .flatMap(each =>
      fs
        .readdirSync(path.join(root, each))
        .filter(file => pattern.test(file))
        .map(file => `${each}/${file}`),
    );

const elementsIn = (file, tag) =>
  Array.from(
    new DOMParser({onError: onWarningStopParsing})
      .parseFromString(read(file), 'text/xml')
      .getElementsByTagName(tag),
  );

/** The values that an attribute has in the Android manifest. */
export const manifest = (tag, attribute) =>
  elementsIn('android/app/src/main/AndroidManifest.xml', tag).flatMap(
    element => element.getAttribute(`android:${attribute}`) ?? [],
  );

const plistValue = ({tagName, textContent, childNodes}) => {
  const items = Array.from(childNodes)
    .filter(node => node.tagName)
    .map(plistValue);
  const pairs = items.flatMap((item, at) =>
    at % 2 ? [[items[at - 1], item]] : [],
  );
  return tagName === 'dict'
    ? Object.fromEntries(pairs)
    : ({array: items, true: true, false: false}[tagName] ?? textContent);
};

export const plist = plistValue(
  elementsIn('ios/FieldGlobe/Info.plist', 'dict')[0],
);
