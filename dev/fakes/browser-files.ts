import type { FilePicker, FileSharer, OutgoingFile, PickedFile } from '@/services/files';

function downloadFile({ name, mimeType, text }: OutgoingFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

/** Downloads what a phone would share. A PDF is downloaded as the HTML that a phone would print. */
export const browserFileSharer: FileSharer = {
  async shareFiles(files) {
    files.forEach(downloadFile);
    return 'shared';
  },
  shareText: async (text) => downloadFile({ name: 'message.txt', mimeType: 'text/plain', text }),
  sharePdf: async (fileName, html) =>
    downloadFile({ name: `${fileName}.html`, mimeType: 'text/html', text: html }),
  // The browser owns its downloads.
  deleteSharedFiles: async () => undefined,
};

function convertToPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserFilePicker: FilePicker = {
  pickFiles: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = true;
      input.onchange = () => resolve(Array.from(input.files ?? [], convertToPickedFile));
      input.oncancel = () => resolve([]);
      input.click();
    }),
};
