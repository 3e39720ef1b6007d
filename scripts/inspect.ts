import path from 'node:path';
import {inspectFile} from './inspect/inspectFile';

const main = async (files: string[]): Promise<void> => {
  if (files.length === 0) {
    console.error('Usage: npm run -s inspect -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    // npm runs scripts from the project's root, not from where it was called.
    const report = await inspectFile(
      path.resolve(process.env.INIT_CWD ?? '', file),
    );
    console.log(JSON.stringify(report));
    if (report.error) {
      process.exitCode = 1;
    }
  }
};

main(process.argv.slice(2));
