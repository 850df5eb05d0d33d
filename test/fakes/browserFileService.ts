import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '@/services/files/fileService';

/** Replaces the share sheet with a download. */
export const browserFileService: FileService = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  // The browser keeps no copies.
  async clearCachedFiles() {},
};
