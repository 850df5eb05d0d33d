interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileService {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: ExportedFile): Promise<void>;
  /** Deletes the app's own copies of picked and shared files. */
  clearCachedFiles(): Promise<void>;
}
