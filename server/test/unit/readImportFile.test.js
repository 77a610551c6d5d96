import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { readImportFile } from '../../src/peopleImport/readImportFile.js';
import { createCsv, SAMPLE_PEOPLE, SAMPLE_TABLE } from '../support/importFiles.js';

const CLEAN_TEXT = SAMPLE_TABLE.map((cells) => `${cells.join(',')}\n`).join('');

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
    ['the header repeated on a later page', `${CLEAN_TEXT}${SAMPLE_TABLE[0].join(',')}\n`],
    ['E-mail and FULL NAME titles', CLEAN_TEXT.replace('Name,Email', 'FULL NAME,E-mail')],
    ['padding and no-break spaces', CLEAN_TEXT.replaceAll(' ', '\u00a0').replaceAll(',', ' , ')],
    ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
    ['placeholders in empty cells', CLEAN_TEXT.replace(',,Year 7,,', ',N/A,Year 7,-,')],
  ])('reads %s', async (_, text) => {
    expect(await readImportFile(Buffer.from(text))).toMatchObject(SAMPLE_PEOPLE);
  });

  it.each(['utf-16le', 'utf-16be', 'windows-1252'])('reads %s', async (encoding) => {
    const bytes = iconv.encode(CLEAN_TEXT, encoding, { addBOM: true });

    expect(await readImportFile(bytes)).toMatchObject(SAMPLE_PEOPLE);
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
