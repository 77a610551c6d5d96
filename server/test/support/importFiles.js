import writeExcelFile from 'write-excel-file/node';

export function createCsv(...lines) {
  return Buffer.from(`${lines.join('\n')}\n`);
}

/** Returns the bytes of an XLSX file with one sheet for each array of rows. */
export function createWorkbook(...tables) {
  const sheets = tables.map((data, index) => ({ data, sheet: `Sheet ${index + 1}` }));
  return writeExcelFile(sheets).toBuffer();
}
