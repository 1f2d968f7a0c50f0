export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

/** `unknown` means that the share sheet closed and the system did not report whether it was used. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unknown';

export interface FileSharer {
  /** Writes `files` to the cache directory and offers them in one system share sheet. */
  shareFiles: (files: readonly OutgoingFile[]) => Promise<ShareOutcome>;
  shareText: (text: string) => Promise<void>;
  /** Prints `html` to a PDF in the cache directory and offers it in the system share sheet. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Deletes every file that an earlier share wrote, and the copies of picked files. */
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
