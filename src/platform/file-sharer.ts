import type { FileSharer, ShareOutcome } from '@/services/files';

export interface FileSharerLibraries {
  /** Writes `content` to `fileName` in the cache directory and returns the file's URI. */
  writeSharedFile: (fileName: string, content: string | Uint8Array) => string;
  deleteTemporaryFiles: () => void;
  printToPdf: (html: string) => Promise<Uint8Array>;
  shareUris: (uris: string[], mimeType: string) => Promise<ShareOutcome>;
  shareMessage: (message: string) => Promise<unknown>;
}

/** A file name can contain a child's name, which must not be read as a path or URI syntax. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[\s/\\:*?"<>|#%[\]{}^`]+/g, '-');
}

export function createFileSharer(libraries: FileSharerLibraries): FileSharer {
  return {
    async shareFiles(files) {
      const uris = files.map(({ name, text }) =>
        libraries.writeSharedFile(sanitizeFileName(name), text),
      );
      return libraries.shareUris(uris, files[0]?.mimeType ?? '*/*');
    },
    async shareText(text) {
      await libraries.shareMessage(text);
    },
    async sharePdf(fileName, html) {
      const pdfBytes = await libraries.printToPdf(html);
      const uri = libraries.writeSharedFile(sanitizeFileName(fileName), pdfBytes);
      await libraries.shareUris([uri], 'application/pdf');
    },
    deleteSharedFiles: async () => libraries.deleteTemporaryFiles(),
  };
}
