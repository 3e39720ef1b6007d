// All that can be checked of the phone builds without Xcode or the Android SDK.
import {mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {messageOf} from '../../utils/errors';
import {buildBundle, compileWithHermes, PLATFORMS} from './bundles';
import {checkGlobals} from './globals';
import {checkAutolinking, checkCodegen} from './linking';

const folder = mkdtempSync(path.join(os.tmpdir(), 'fieldglobe-check-'));

const step = async (name: string, work: () => Promise<string>) => {
  try {
    console.log(`${name}: ${await work()}`);
  } catch (error) {
    console.error(`${name} FAILED: ${messageOf(error)}`);
    process.exitCode = 1;
  }
};

const main = async () => {
  const steps = [
    step('Autolinking', checkAutolinking),
    step('Codegen', () => checkCodegen(folder)),
  ];
  await step('Release bundles', async () => {
    const bundles = [];
    for (const platform of PLATFORMS) {
      const code = await buildBundle(platform);
      const file = path.join(folder, `${platform}.js`);
      bundles.push(code);
      steps.push(
        step(`Hermes, ${platform}`, () => compileWithHermes(code, file)),
      );
    }
    return checkGlobals(bundles);
  });
  await Promise.all(steps);
  rmSync(folder, {recursive: true});
};

main();
