import {
  createTextFile,
  getInitialAction,
  groupRowsByAction,
  readImportFile,
} from './peopleImport';

const FIVE_MEGABYTES = 5 * 1024 * 1024;

test.each([
  [0, 'import_empty'],
  [FIVE_MEGABYTES + 1, 'payload_too_large'],
])('refuses a file of %i bytes without reading it', async (size, code) => {
  const readBytes = jest.fn();

  await expect(readImportFile({ size, readBytes })).rejects.toMatchObject({ code });
  expect(readBytes).not.toHaveBeenCalled();
});

test('reads a file of exactly the maximum size', async () => {
  const file = { size: FIVE_MEGABYTES, readBytes: async () => 'bytes' };
  await expect(readImportFile(file)).resolves.toBe('bytes');
});

test('measures pasted text in UTF-8 bytes', () => {
  expect(createTextFile('王小明').size).toBe(9);
});

test.each([
  [['create', 'invite', 'error'], 'error'],
  [['skip', 'create'], 'create'],
  [['skip'], 'skip'],
])('lists one action first among %j', (actions, expected) => {
  const rows = actions.map((importAction) => ({ importAction }));
  expect(getInitialAction(groupRowsByAction(rows))).toBe(expected);
});
