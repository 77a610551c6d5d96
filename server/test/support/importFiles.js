import writeExcelFile from 'write-excel-file/node';

export function createCsv(...lines) {
  return Buffer.from(`${lines.join('\n')}\n`);
}

/** Returns the bytes of an XLSX file with one sheet for each array of rows. */
export function createWorkbook(...tables) {
  const sheets = tables.map((data, index) => ({ data, sheet: `Sheet ${index + 1}` }));
  return writeExcelFile(sheets).toBuffer();
}

export const SAMPLE_TABLE = [
  ['Name', 'Email', 'Group', 'Role', 'Reference number'],
  ['José Müller', 'jose@example.org', 'Year 7', 'Teacher', 'T-12'],
  ['Zoë O’Neill', '', 'Year 7', '', '00417'],
];

/** The rows that SAMPLE_TABLE describes. */
export const SAMPLE_PEOPLE = [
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
