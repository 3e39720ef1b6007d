import assert from 'node:assert';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {dependencies, devDependencies} from '../../package.json';
import {ROOT, run} from './run';

const folderOf = (name: string) => path.join(ROOT, 'node_modules', name);

const nativePackages = Object.keys({
  ...dependencies,
  ...devDependencies,
}).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(folderOf(name)).some(file => /^android$|\.podspec$/.test(file)),
);

const runReactNative = (script: string, args: string[]) =>
  run(process.execPath, [path.join(folderOf('react-native'), script), ...args]);

export const checkAutolinking = async (): Promise<string> => {
  const linked = JSON.parse(
    await runReactNative('cli.js', ['config']),
  ).dependencies;
  for (const name of nativePackages) {
    const {android, ios} = linked[name]?.platforms ?? {};
    assert(android && ios, `${name} is not linked on both platforms`);
  }
  return `${nativePackages.length} libraries on both platforms`;
};

export const checkCodegen = async (scratch: string): Promise<string> => {
  const output = path.join(scratch, 'codegen');
  await runReactNative('scripts/generate-codegen-artifacts.js', [
    '--path',
    ROOT,
    '--targetPlatform',
    'all',
    '--outputPath',
    output,
  ]);
  const specs: string[] = nativePackages.flatMap(
    name =>
      JSON.parse(
        readFileSync(path.join(folderOf(name), 'package.json'), 'utf8'),
      ).codegenConfig?.name ?? [],
  );
  for (const folder of ['android', 'build/generated/ios']) {
    const written = readdirSync(path.join(output, folder), {
      recursive: true,
      encoding: 'utf8',
    }).map(file => path.parse(file).name);
    for (const spec of specs) {
      assert(written.includes(spec), `${folder} has no code for ${spec}`);
    }
  }
  return `${specs.length} specs on both platforms`;
};
