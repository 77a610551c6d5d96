// Child process entry point: reads a file from standard input and prints the result as JSON.
import { buffer } from 'node:stream/consumers';
import { readImportFile } from './readImportFile.js';

const result = await readImportFile(await buffer(process.stdin)).then(
  (rows) => ({ rows }),
  ({ code, message }) => ({ error: { code, message } }),
);
process.stdout.write(JSON.stringify(result));
