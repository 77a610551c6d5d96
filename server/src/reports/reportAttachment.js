import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

const MAX_UNZIPPED_BYTES = 5 * 1024 * 1024;

/** Base64 adds a third, which keeps the message within the common limit of 25 MB. */
export const MAX_ATTACHMENT_BYTES = 18_000_000;

async function writeAttachment(source, directory, filename) {
  const filePath = path.join(directory, filename);
  await pipeline(source, createWriteStream(filePath));
  const { size } = await stat(filePath);
  return { filename, path: filePath, byteCount: size };
}

/** Streams `csvChunks` to a file in `directory`, and zips it when it is larger than 5 MB. */
export async function writeReportAttachment(csvChunks, directory, baseName) {
  const csvFile = await writeAttachment(csvChunks, directory, `${baseName}.csv`);
  if (csvFile.byteCount <= MAX_UNZIPPED_BYTES) return csvFile;

  const zipFile = new ZipFile();
  zipFile.on('error', (error) => zipFile.outputStream.destroy(error));
  zipFile.addFile(csvFile.path, csvFile.filename);
  zipFile.end();
  return writeAttachment(zipFile.outputStream, directory, `${baseName}.zip`);
}
