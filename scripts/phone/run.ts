import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

export const ROOT = path.join(__dirname, '../..');

/** Gives what the program printed, and rejects if it fails. */
export const run = async (program: string, args: string[]): Promise<string> =>
  (await promisify(execFile)(program, args, {cwd: ROOT, maxBuffer: Infinity}))
    .stdout;
