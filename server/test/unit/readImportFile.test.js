import { buffer } from 'node:stream/consumers';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import yazl from 'yazl';
import { readImportFile } from '../../src/peopleImport/readImportFile.js';
import { createCsv, createWorkbook } from '../support/importFiles.js';

const TABLE = [
  ['Name', 'Email', 'Group', 'Role', 'Reference number'],
  ['José Müller', 'jose@example.org', 'Year 7', 'Teacher', 'T-12'],
  ['Zoë O’Neill', '', 'Year 7', '', '00417'],
];
const CLEAN_TEXT = TABLE.map((cells) => `${cells.join(',')}\n`).join('');
const EXPECTED_PEOPLE = [
  {
    name: 'José Müller',
    email: 'jose@example.org',
    groupName: 'Year 7',
    role: 'groupAdmin',
    referenceNumber: 'T-12',
  },
  {
    name: 'Zoë O’Neill',
    email: null,
    groupName: 'Year 7',
    role: 'member',
    referenceNumber: '00417',
  },
];

const readLines = (...lines) => readImportFile(createCsv(...lines));

describe('delimited text', () => {
  it.each([
    ['the clean file', CLEAN_TEXT],
    ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
    ['divider lines', CLEAN_TEXT.replaceAll('\n', '\n-----\n')],
    ['a BOM', `\ufeff${CLEAN_TEXT}`],
    [
      'a title above the header',
      `Pupils, spring term\nPrinted 11 March\n\n${CLEAN_TEXT.replaceAll(',', ';')}`,
    ],
    ["Excel's separator line", `sep=;\n${CLEAN_TEXT.replaceAll(',', ';')}`],
    ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n\n,,,,\n')],
    ['a total row', `${CLEAN_TEXT}Total,2,,,\n`],
    ['the header repeated on a later page', `${CLEAN_TEXT}${TABLE[0].join(',')}\n`],
    ['E-mail and FULL NAME titles', CLEAN_TEXT.replace('Name,Email', 'FULL NAME,E-mail')],
    ['padding and no-break spaces', CLEAN_TEXT.replaceAll(' ', '\u00a0').replaceAll(',', ' , ')],
    ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
    ['placeholders in empty cells', CLEAN_TEXT.replace(',,Year 7,,', ',N/A,Year 7,-,')],
  ])('reads %s', async (_, text) => {
    expect(await readImportFile(Buffer.from(text))).toMatchObject(EXPECTED_PEOPLE);
  });

  it.each(['utf-16le', 'utf-16be', 'windows-1252'])('reads %s', async (encoding) => {
    const bytes = iconv.encode(CLEAN_TEXT, encoding, { addBOM: true });

    expect(await readImportFile(bytes)).toMatchObject(EXPECTED_PEOPLE);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const rows = await readLines(
      'Class list',
      '',
      'Name,Notes',
      'Mei Lin,"Two\nlines"',
      '',
      'Tom Baker',
    );

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it('keeps the comma in a single pasted column', async () => {
    expect(await readLines('Name', 'Lin, Mei')).toMatchObject([{ name: 'Lin, Mei' }]);
  });

  it('truncates a very long cell', async () => {
    const [{ name }] = await readLines('Name', 'x'.repeat(100_000));

    expect(name).toHaveLength(400);
  });

  it('marks a row with more cells than the header', async () => {
    expect(await readLines('Name,Group', 'Lin, Mei,7A')).toMatchObject([{ hasExtraCells: true }]);
  });

  it('names the row of an unclosed quotation mark', async () => {
    await expect(
      readLines('Name,Group', 'Mei Lin,7A', '"Tom Baker,7A', 'Ana Ruiz,7A'),
    ).rejects.toMatchObject({
      code: 'import_quote_unclosed',
      message: expect.stringContaining('Row 3'),
    });
  });
});

describe('columns', () => {
  it.each([
    ['First name,Last name', 'Mei,Lin'],
    ['Legal Surname,Legal Forename', 'Lin,Mei'],
    ['Name,Surname', 'Mei,Lin'],
    ['Name,Surname', 'Mei Lin,Lin'],
    ["Parent name,Pupil's name (required)", 'Wei Lin,Mei Lin'],
    ['No.,employee_name', '1,Mei Lin'],
  ])('finds the name under %s in %s', async (header, line) => {
    expect(await readLines(header, line)).toMatchObject([{ name: 'Mei Lin' }]);
  });

  it('prefers the class to the year', async () => {
    expect(await readLines('Year,Name,Class', '7,Mei Lin,7A')).toMatchObject([{ groupName: '7A' }]);
  });

  it("ignores a parent's email column", async () => {
    expect(await readLines('Name,Parent email', 'Mei Lin,wei@example.org')).toMatchObject([
      { email: null },
    ]);
  });

  it.each([' Mei@Example.org ', 'mailto:mei@example.org', 'Mei Lin <mei@example.org>'])(
    'reads the address in %s',
    async (cell) => {
      expect(await readLines('Name,Email', `Mei Lin,${cell}`)).toMatchObject([
        { email: 'mei@example.org' },
      ]);
    },
  );

  it.each(['00417', '="00417"', "'00417", '00417.0'])(
    'keeps the leading zeros of %s',
    async (cell) => {
      expect(await readLines('Name,Student #', `Mei Lin,${cell}`)).toMatchObject([
        { referenceNumber: '00417' },
      ]);
    },
  );

  it.each([
    ['PUPIL', 'member'],
    ['Employee', 'member'],
    ['groupAdmin', 'groupAdmin'],
    ['Team lead', 'groupAdmin'],
    ['Chief administrator', 'chiefAdmin'],
    ['Admin', undefined],
  ])('reads the role %s as %s', async (word, role) => {
    const [row] = await readLines('Name,Role', `Mei Lin,${word}`);

    expect(row.role).toBe(role);
  });
});

describe('workbooks', () => {
  it('finds the list on a later sheet, below a title', async () => {
    const bytes = await createWorkbook([['Read me first']], [['Spring term'], [], ...TABLE]);

    expect(await readImportFile(bytes)).toMatchObject(EXPECTED_PEOPLE);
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
    await expect(readImportFile(await createWorkbook(TABLE, TABLE))).rejects.toMatchObject({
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

describe('refusals', () => {
  const createList = (rowCount) => createCsv('Name', ...Array(rowCount).fill('Mei Lin'));

  it('accepts 10,000 rows', async () => {
    expect(await readImportFile(createList(10_000))).toHaveLength(10_000);
  });

  it.each([
    ['10,001 rows', createList(10_001), 'import_too_many_rows'],
    ['a list without a header', createCsv('Mei Lin,7A,Pupil'), 'import_header_not_found'],
    ['a truncated archive', Buffer.from('PK\x03\x04rest'), 'import_unreadable'],
    [
      'an XLS file',
      Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(504)]),
      'import_unreadable',
    ],
  ])('refuses %s', async (_, bytes, code) => {
    await expect(readImportFile(bytes)).rejects.toMatchObject({ code });
  });
});
