import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform, Share } from 'react-native';

import { createRandomId } from './create-random-id';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary-files');
}

function writeSharedFile(fileName: string, content: string | Uint8Array): string {
  const file = new File(getTemporaryDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

function deleteTemporaryFiles(): void {
  const directory = getTemporaryDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

async function printToPdf(html: string): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({ html });
  const printedFile = new File(uri);
  const pdfBytes = await printedFile.bytes();
  printedFile.delete();
  return pdfBytes;
}

async function pickFiles(): Promise<File[] | null> {
  const { result } = await File.pickFileAsync({ multipleFiles: true });
  return result;
}

/**
 * On Android `file` is the user's original, and its `name` is a document id such as "msf:42"; only a
 * copy into a directory gets the display name. On iOS `file` is already a copy, and moving it lets
 * `deleteTemporaryFiles` remove it.
 */
async function cachePickedFile(file: File): Promise<File> {
  const directory = new Directory(getTemporaryDirectory(), createRandomId());
  directory.create({ intermediates: true });
  await (Platform.OS === 'ios' ? file.move(directory) : file.copy(directory));
  const [cachedFile] = directory.list();
  if (!(cachedFile instanceof File)) {
    throw new Error(`${directory.uri} must contain the copy of ${file.uri}`);
  }
  return cachedFile;
}

/** The file functions that exist both in a release build and in Expo Go. */
export const NATIVE_FILE_LIBRARIES = {
  writeSharedFile,
  deleteTemporaryFiles,
  printToPdf,
  pickFiles,
  cachePickedFile,
  shareMessage: (message: string): Promise<unknown> => Share.share({ message }),
};
