import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '@/services/files/fileService';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** expo-document-picker copies picked files to this cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const expoFileService: FileService = {
  async pickFile() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    // No type filter: Android providers report inconsistent MIME types for CSV and JSON.
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async shareFile({ name, mimeType, content }) {
    // The file is kept until the next export: on Android the receiving app can read it
    // after shareAsync resolves.
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async clearCachedFiles() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  },
};
