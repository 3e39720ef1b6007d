import {statSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {loadConfig, mergeConfig, runBuild} from 'metro';
import {ROOT, run} from './run';

export const PLATFORMS = ['android', 'ios'] as const;

const COMPILERS: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** As Gradle and Xcode make it, but with each module named by its path. */
export const buildBundle = async (platform: string): Promise<string> => {
  const config = mergeConfig(await loadConfig({cwd: ROOT}), {
    maxWorkers: os.availableParallelism(),
    reporter: {update: () => {}},
    resolver: {useWatchman: false},
    serializer: {
      createModuleIdFactory: () => file =>
        // Metro's runtime takes any key, though its types say number.
        path
          .relative(ROOT, file)
          .replaceAll(path.sep, '/') as unknown as number,
    },
  });
  const {code} = await runBuild(config, {
    entry: 'index.js',
    platform,
    dev: false,
    minify: false,
  });
  return code;
};

export const compileWithHermes = async (
  code: string,
  file: string,
): Promise<string> => {
  const host = `${process.platform}-${process.arch}`;
  const compiler = COMPILERS[host];
  if (!compiler) {
    return `skipped, since React Native ships no compiler for ${host}`;
  }
  writeFileSync(file, code);
  const program = path.join(
    ROOT,
    'node_modules/hermes-compiler/hermesc',
    compiler,
  );
  // Optimising finds no more faults in the source, and takes far longer.
  await run(program, [
    '-emit-binary',
    '-w',
    '-O0',
    '-out',
    `${file}.hbc`,
    file,
  ]);
  return `${(statSync(`${file}.hbc`).size / 1e6).toFixed(1)} MB of bytecode`;
};
