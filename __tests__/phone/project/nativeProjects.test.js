import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import mime from 'mime';
import {name as appName} from '../../../app.json';
import {sandbox} from '../doubles/fs';
import {
  libraryFiles,
  manifest,
  packages,
  plist,
  read,
  root,
} from './projectFiles';

describe('the patches hold', () => {
  test('each is for the installed version', () => {
    const patched = fs.readdirSync(path.join(root, 'patches')).map(file =>
      path
        .parse(file)
        .name.replace(/^(@.+?)\+/, '$1/')
        .split('+'),
    );
    expect(packages).toMatchObject(Object.fromEntries(patched));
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
  expect(read('ios/FieldGlobe/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('the Android manifest declares each permission that the app asks for', () => {
  const declared = manifest('uses-permission', 'name');
  const asked = read('services/device/permissions.ts').match(
    /android\.permission\.\w+/g,
  );
  expect(declared).toEqual(expect.arrayContaining(asked));
});

test('Android 17 lets the app reach servers on the local network', () => {
  const [, target] = /targetSdkVersion = (\d+)/.exec(
    read('android/build.gradle'),
  );
  expect(
    manifest('uses-permission', 'name').includes(
      'android.permission.ACCESS_LOCAL_NETWORK',
    ),
  ).toBe(target >= 37);
});

test('iOS has its usage texts, and no key that would cancel the cleartext rule', () => {
  expect(Object.keys(plist)).toEqual(
    expect.arrayContaining([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]),
  );
  expect(plist.NSAppTransportSecurity).toEqual({NSAllowsArbitraryLoads: true});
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
  expect(versionsIn('ios/Podfile', /oldest_ios = '(.+)'/g)).toEqual([needed]);
  expect(
    new Set(
      versionsIn(
        'ios/FieldGlobe.xcodeproj/project.pbxproj',
        /DEPLOYMENT_TARGET = ([\d.]+)/g,
      ),
    ),
  ).toEqual(new Set([needed]));
});

test('both systems offer the app for each kind of map file', () => {
  const [{LSItemContentTypes: opened}] = plist.CFBundleDocumentTypes;
  const endings = plist.UTImportedTypeDeclarations.filter(type =>
    opened.includes(type.UTTypeIdentifier),
  ).flatMap(type => type.UTTypeTagSpecification['public.filename-extension']);
  expect(endings).toEqual(['kml', 'kmz', 'gpx', 'geojson', 'mbtiles', 'gpkg']);
  expect(opened).toContain('public.comma-separated-values-text');
  expect(manifest('data', 'mimeType')).toEqual(
    expect.arrayContaining(
      [...endings, 'csv'].map(
        ending => mime.getType(ending) ?? 'application/octet-stream',
      ),
    ),
  );
});

describe('Xcode 27', () => {
  test('the one scene has a delegate, which is compiled and makes the window', () => {
    const scenes = plist.UIApplicationSceneManifest;
    const [{UISceneDelegateClassName}] =
      scenes.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [, name] = UISceneDelegateClassName.split('$(PRODUCT_MODULE_NAME).');
    expect(scenes.UIApplicationSupportsMultipleScenes).toBe(false);
    expect(read('ios/FieldGlobe.xcodeproj/project.pbxproj')).toContain(
      `/* ${name}.swift in Sources */,`,
    );
    expect(read(`ios/FieldGlobe/${name}.swift`)).toMatch(
      new RegExp(
        `class ${name}: .*UIWindowSceneDelegate.*UIWindow.windowScene:`,
        's',
      ),
    );
  });

  test('the app delegate still has the window that React Native asks it for', () => {
    expect(
      read('node_modules/react-native/React/CoreModules/RCTLogBoxView.mm'),
    ).toContain('delegate.window');
    expect(read('ios/FieldGlobe/AppDelegate.swift')).toContain('var window');
  });

  test("every pod target, resource bundles too, ends with the app's oldest iOS", () => {
    expect(read('ios/Podfile')).toMatch(
      /react_native_post_install.*pods_project\.targets.*DEPLOYMENT_TARGET'\] = oldest_ios/s,
    );
  });

  test('the CLI knows the program that replaced Simulator', () => {
    expect(
      read(
        'node_modules/@react-native-community/cli-platform-apple/build/commands/runCommand/runOnSimulator.js',
      ),
    ).toContain("'DeviceHub.app'");
  });

  test('Nitro does without the C++ symbol that iOS 17 lacks', () => {
    expect(
      read(
        'node_modules/react-native-nitro-modules/apple/core/utils/RuntimeError.hpp',
      ),
    ).not.toContain('return std::make_exception_ptr');
  });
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
