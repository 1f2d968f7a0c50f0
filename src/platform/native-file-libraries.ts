import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Share } from 'react-native';

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

function writeSharedFile(fileName: string, content: string | Uint8Array): string {
  const file = new File(getShareDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

function deleteShareDirectory(): void {
  const directory = getShareDirectory();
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

/** The file functions that exist both in a release build and in Expo Go. */
export const NATIVE_FILE_LIBRARIES = {
  writeSharedFile,
  deleteShareDirectory,
  printToPdf,
  pickFiles,
  shareMessage: (message: string) => Share.share({ message }),
};
