import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {name as appName} from '../../../app.json';
import {dependencies} from '../../../package.json';
import {sandbox} from '../doubles/fs';

const root = path.join(__dirname, '../../..');
const read = file => fs.readFileSync(path.join(root, file), 'utf8');
const xml = file =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    read(file),
    'text/xml',
  );

const libraryFiles = (folder, pattern) =>
  Object.keys(dependencies)
    .map(name => `node_modules/${name}/${folder}`)
    .filter(each => fs.existsSync(path.join(root, each)))
    .flatMap(each =>
      fs
        .readdirSync(path.join(root, each))
        .filter(file => pattern.test(file))
        .map(file => `${each}/${file}`),
    );

describe('the patches hold', () => {
  test('each is for the installed version', () => {
    const patched = fs.readdirSync(path.join(root, 'patches')).map(file =>
      path
        .parse(file)
        .name.replace(/^(@.+?)\+/, '$1/')
        .split('+'),
    );
    expect(dependencies).toMatchObject(Object.fromEntries(patched));
  });

  test('no library calls jcenter(), which Gradle 9 lacks', () => {
    const scripts = libraryFiles('android', /\.gradle(\.kts)?$/);
    expect(scripts.length).toBeGreaterThan(20);
    expect(scripts.filter(file => read(file).includes('jcenter()'))).toEqual(
      [],
    );
  });

  test('react-native-fs takes integers on iOS, and closes what it reads on Android', () => {
    expect(read('node_modules/react-native-fs/RNFSManager.m')).not.toContain(
      '(NSInteger *)',
    );
    expect(
      read(
        'node_modules/react-native-fs/android/src/main/java/com/rnfs/RNFSManager.java',
      ),
    ).toMatch(/read\(buffer, 0, length\);\s+inputStream\.close\(\)/);
  });

  test('iOS measures orientation from magnetic north', () => {
    expect(
      read('node_modules/react-native-sensors/ios/RNSensorsOrientation.m'),
    ).toContain(
      'UsingReferenceFrame:CMAttitudeReferenceFrameXMagneticNorthZVertical',
    );
  });

  test('the geolocation library compiles against Play services 21', () => {
    expect(read('android/build.gradle')).toContain(
      'playServicesLocationVersion = "21.',
    );
    expect(
      read(
        'node_modules/react-native-geolocation-service/android/build.gradle',
      ),
    ).toContain("'playServicesLocationVersion'");
  });
});

test('both projects start the component that index.js registers', () => {
  expect(
    read('android/app/src/main/java/app/fieldglobe/MainActivity.kt'),
  ).toContain(`= "${appName}"`);
  expect(read('ios/FieldGlobe/AppDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('the Android manifest declares each permission that the app asks for', () => {
  const declared = Array.from(
    xml('android/app/src/main/AndroidManifest.xml').getElementsByTagName(
      'uses-permission',
    ),
    element => element.getAttribute('android:name'),
  );
  const asked = read('services/device/permissions.ts').match(
    /android\.permission\.\w+/g,
  );
  expect(declared).toEqual(expect.arrayContaining(asked));
});

test('iOS has its usage texts, and no key that would cancel the cleartext rule', () => {
  const keys = Array.from(
    xml('ios/FieldGlobe/Info.plist').getElementsByTagName('key'),
    key => key.textContent,
  );
  expect(keys).toEqual(
    expect.arrayContaining([
      'NSAllowsArbitraryLoads',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]),
  );
  expect(keys).not.toContain('NSAllowsLocalNetworking');
});

test('the iOS target is as new as every pod needs', () => {
  const versionsIn = (file, pattern) =>
    [...read(file).matchAll(pattern)].map(([, version]) => Number(version));
  const POD_TARGET =
    /(?::ios,|:ios =>|ios\.deployment_target\s+=) ['"](\d+\.\d+)/g;
  const needed = Math.max(
    ...libraryFiles('.', /\.podspec$/).flatMap(file =>
      versionsIn(file, POD_TARGET),
    ),
  );
  expect(versionsIn('ios/Podfile', POD_TARGET)).toEqual([needed]);
  expect(
    new Set(
      versionsIn(
        'ios/FieldGlobe.xcodeproj/project.pbxproj',
        /DEPLOYMENT_TARGET = ([\d.]+)/g,
      ),
    ),
  ).toEqual(new Set([needed]));
});

test('the build step copies all that the app reads from its bundle', () => {
  const target = path.join(sandbox, 'bundled');
  execFileSync(process.execPath, [
    path.join(root, 'scripts/phone/copyBundled.js'),
    target,
  ]);
  const copied = fs.readdirSync(target, {recursive: true});
  const fonts = read('ios/FieldGlobe/Info.plist').match(
    /(?<=bundled\/)fonts[^<]+/g,
  );
  expect(copied).toEqual(
    expect.arrayContaining([
      ...fonts,
      'basemaps/natural-earth.mbtiles',
      'cesium/Cesium.js',
      'glyphs/Rubik-Medium/0-255.pbf',
      'scene3d/index.html',
    ]),
  );
  expect(copied).not.toContain('cesium/index.js');
});
