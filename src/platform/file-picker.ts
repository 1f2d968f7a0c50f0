import type { File } from 'expo-file-system';

import type { FilePicker, PickedFile } from '@/services/files';

type NativeFile = Pick<File, 'name' | 'size' | 'bytes'>;

export interface FilePickerLibraries<SourceFile extends NativeFile> {
  /** Resolves to null for a cancellation. */
  pickFiles: () => Promise<SourceFile[] | null>;
  /** Resolves to a temporary copy of `file` that has the name shown in the picker. */
  cachePickedFile: (file: SourceFile) => Promise<NativeFile>;
}

/** Above every reader's size limit. A larger file is refused unread, so copying it would only delay. */
const MAXIMUM_CACHED_SIZE_BYTES = 100 * 1024 * 1024;

export function createFilePicker<SourceFile extends NativeFile>(
  libraries: FilePickerLibraries<SourceFile>,
): FilePicker {
  async function convertToPickedFile(sourceFile: SourceFile): Promise<PickedFile> {
    const file =
      sourceFile.size > MAXIMUM_CACHED_SIZE_BYTES
        ? sourceFile
        : await libraries.cachePickedFile(sourceFile);
    return { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  }

  return {
    async pickFiles() {
      const sourceFiles = (await libraries.pickFiles()) ?? [];
      return Promise.all(sourceFiles.map(convertToPickedFile));
    },
  };
}
