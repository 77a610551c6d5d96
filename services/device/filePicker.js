import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const filePicker = {
  /** Resolves to null when the user cancels. */
  pickFile: async () => {
    // No type filter: Android's document providers report CSV files under many MIME types.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const [{ name, uri }] = assets;
    const file = new File(uri);
    return { name, size: file.size, readBytes: () => file.arrayBuffer() };
  },
};
