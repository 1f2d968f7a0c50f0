export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface FileSharer {
  /** Writes `files` to the cache directory and offers them in one system share sheet. */
  shareFiles: (files: readonly OutgoingFile[]) => Promise<'shared' | 'cancelled'>;
  shareText: (text: string) => Promise<void>;
  /** Prints `html` to a PDF in the cache directory and offers it in the system share sheet. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Deletes every file that an earlier share wrote. */
  deleteSharedFiles: () => Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FilePicker {
  /** Opens the system picker. Resolves to an empty array when the user cancels. */
  pickFiles: () => Promise<PickedFile[]>;
}
