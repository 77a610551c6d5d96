import { buffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import yazl from 'yazl';
import { readImportFile } from '../../src/peopleImport/readImportFile.js';
import { createWorkbook, SAMPLE_PEOPLE, SAMPLE_TABLE } from '../support/importFiles.js';

describe('workbooks', () => {
  it('finds the list on a later sheet, below a title', async () => {
    const bytes = await createWorkbook([['Read me first']], [['Spring term'], [], ...SAMPLE_TABLE]);

    expect(await readImportFile(bytes)).toMatchObject(SAMPLE_PEOPLE);
  });

  it('reads numeric cells as text', async () => {
    const bytes = await createWorkbook([
      ['Name', 'Class', 'ID'],
      ['Mei Lin', 7, 202600417],
    ]);

    expect(await readImportFile(bytes)).toMatchObject([
      { groupName: '7', referenceNumber: '202600417' },
    ]);
  });

  it('keeps the leading zeros that a number format shows', async () => {
    const bytes = await createWorkbook([
      ['Name', 'ID'],
      ['Mei Lin', { value: 417, format: '00000' }],
    ]);

    expect(await readImportFile(bytes)).toMatchObject([{ referenceNumber: '00417' }]);
  });

  it('applies a merged cell to each of its rows', async () => {
    const bytes = await createWorkbook([
      ['Class', 'Name'],
      [{ value: '7A', rowSpan: 2 }, 'Mei Lin'],
      [null, 'Tom Baker'],
    ]);

    expect(await readImportFile(bytes)).toMatchObject([{ groupName: '7A' }, { groupName: '7A' }]);
  });

  it('refuses several sheets of people instead of dropping one', async () => {
    await expect(
      readImportFile(await createWorkbook(SAMPLE_TABLE, SAMPLE_TABLE)),
    ).rejects.toMatchObject({
      code: 'import_several_sheets',
    });
  });

  function createOversizedArchive() {
    const archive = new yazl.ZipFile();
    archive.addBuffer(Buffer.alloc(5 * 1024 * 1024 + 1, ' '), 'xl/worksheets/sheet1.xml');
    archive.end();
    return buffer(archive.outputStream);
  }

  it('refuses an archive that unzips to more than 5 MB', async () => {
    await expect(readImportFile(await createOversizedArchive())).rejects.toMatchObject({
      code: 'payload_too_large',
    });
  });

  it('stops unzipping an entry that exceeds its declared size', async () => {
    const bytes = await createOversizedArchive();
    const declaredSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(100, declaredSizeOffset);

    await expect(readImportFile(bytes)).rejects.toThrow('too many bytes');
  });
});
