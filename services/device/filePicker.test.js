import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickFile()).toBeNull();
});

it('returns the name, size and unmodified bytes of the file', async () => {
  const utf16Bytes = Uint8Array.of(0xff, 0xfe, 0x41, 0x00);
  const file = new File(Paths.cache, 'copy.csv');
  file.write(utf16Bytes);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'pupils.csv', uri: file.uri }],
  });

  const pickedFile = await filePicker.pickFile();

  expect(pickedFile).toMatchObject({ name: 'pupils.csv', size: 4 });
  expect(new Uint8Array(await pickedFile.readBytes())).toEqual(utf16Bytes);
});
