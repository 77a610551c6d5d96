import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { ApiError } from '../errors.js';

const READER_PATH = fileURLToPath(new URL('importReaderProcess.js', import.meta.url));
const READER_ARGUMENTS = ['--max-old-space-size=512', READER_PATH];
const READER_OPTIONS = { env: {}, timeout: 20_000, maxBuffer: 64 * 1024 * 1024 };
const limitConcurrency = pLimit(2);

async function runReader(bytes) {
  const execution = promisify(execFile)(process.execPath, READER_ARGUMENTS, READER_OPTIONS);
  // A child that exits early breaks the pipe; `execution` reports that exit.
  execution.child.stdin.on('error', () => {}).end(bytes);
  try {
    return JSON.parse((await execution).stdout);
  } catch (error) {
    // Node aborts when its heap is full.
    if (!execution.child.killed && error.signal !== 'SIGABRT') throw error;
    throw new ApiError('payload_too_large', 'Reading the file exceeded the memory or time limit');
  }
}

/**
 * Runs readImportFile in a child process with memory and time limits. Decoding 5 MB blocks an
 * event loop for seconds, and a small workbook can describe millions of empty cells.
 */
export async function readImportFileInChildProcess(bytes) {
  const { rows, error } = await limitConcurrency(runReader, bytes);
  if (error) throw new ApiError(error.code, error.message);
  return rows;
}
