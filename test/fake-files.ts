import type {
  FilePicker,
  FileSharer,
  OutgoingFile,
  PickedFile,
  ShareOutcome,
} from '@/services/files';

export interface FakeFileSharer extends FileSharer {
  /** One item per share sheet. */
  sharedFileSets: (readonly OutgoingFile[])[];
  sharedTexts: string[];
  sharedPdfs: { fileName: string; html: string }[];
  outcome: ShareOutcome | 'failed';
}

export function createFakeFileSharer(): FakeFileSharer {
  function getOutcome(): ShareOutcome {
    if (sharer.outcome === 'failed') {
      throw new Error('the fake share sheet is set to fail');
    }
    return sharer.outcome;
  }

  const sharer: FakeFileSharer = {
    sharedFileSets: [],
    sharedTexts: [],
    sharedPdfs: [],
    outcome: 'shared',
    async shareFiles(files) {
      const outcome = getOutcome();
      sharer.sharedFileSets.push(files);
      return outcome;
    },
    async shareText(text) {
      getOutcome();
      sharer.sharedTexts.push(text);
    },
    async sharePdf(fileName, html) {
      getOutcome();
      sharer.sharedPdfs.push({ fileName, html });
    },
    async deleteSharedFiles() {
      sharer.sharedFileSets = [];
      sharer.sharedPdfs = [];
    },
  };
  return sharer;
}

export interface FakeFilePicker extends FilePicker {
  /** The files that the next pick returns. */
  selectedFiles: PickedFile[];
}

export function createFakeFilePicker(): FakeFilePicker {
  const picker: FakeFilePicker = { selectedFiles: [], pickFiles: async () => picker.selectedFiles };
  return picker;
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
