import type { File } from 'expo-file-system';

import type { FilePicker } from '@/services/files';

type NativeFile = Pick<File, 'name' | 'size' | 'bytes'>;

/** `pickNativeFiles` resolves to null for a cancellation. */
export function createFilePicker(pickNativeFiles: () => Promise<NativeFile[] | null>): FilePicker {
  return {
    async pickFiles() {
      const files = (await pickNativeFiles()) ?? [];
      return files.map((file) => ({
        name: file.name,
        sizeBytes: file.size,
        readBytes: () => file.bytes(),
      }));
    },
  };
}
