import { unzipSync } from 'fflate';

import type { PickedFile } from '@/services/files';

import { MAXIMUM_SIZE_BYTES } from '../file-limits';
import { ImportRefusalError } from './import-refusal';

export interface InputFile {
  /** Unique within one selection. */
  name: string;
  /** Shared by the files of one directory of one zip, and by all files picked outside a zip. */
  groupKey: string;
  bytes: Uint8Array;
}

export interface InputFiles {
  files: InputFile[];
  /** Archive members that are not tables and were not inflated. */
  ignoredFileNames: string[];
}

const ZIP_SIGNATURE = [0x50, 0x4b];
const SYSTEM_PATH_PATTERN = /(^|\/)(__MACOSX\/|\.[^./]|Thumbs\.db$|desktop\.ini$)|\/$/i;
const WORKBOOK_PATH_PATTERN = /^(xl\/workbook\.xml|content\.xml|Index\/Document\.iwa)$/;

export function hasTableExtension(fileName: string): boolean {
  return /\.(csv|tsv)$/i.test(fileName);
}

function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAXIMUM_SIZE_BYTES) {
    throw new ImportRefusalError({ code: 'too-large' });
  }
}

function unzipArchive(fileName: string, ...[bytes, options]: Parameters<typeof unzipSync>) {
  try {
    return unzipSync(bytes, options);
  } catch (cause) {
    throw new ImportRefusalError({ code: 'damaged-archive', fileName }, { cause });
  }
}

/** Reads the zip's directory without inflating any member. */
function listMembers(fileName: string, bytes: Uint8Array): { path: string; sizeBytes: number }[] {
  const members: { path: string; sizeBytes: number }[] = [];
  unzipArchive(fileName, bytes, {
    filter({ name, size, originalSize }) {
      members.push({ path: name, sizeBytes: Math.max(size, originalSize) });
      return false;
    },
  });
  if (members.some(({ path }) => WORKBOOK_PATH_PATTERN.test(path))) {
    throw new ImportRefusalError({ code: 'workbook', fileName });
  }
  return members.filter(({ path }) => !SYSTEM_PATH_PATTERN.test(path));
}

function splitPath(path: string): { directory: string; baseName: string } {
  const nameIndex = path.lastIndexOf('/') + 1;
  return { directory: path.slice(0, nameIndex), baseName: path.slice(nameIndex) };
}

/** Appends " (2)" to the second file with a name, since rows are located by file name. */
function disambiguateNames(files: readonly InputFile[]): InputFile[] {
  const countsByName = new Map<string, number>();
  return files.map((file) => {
    const count = (countsByName.get(file.name) ?? 0) + 1;
    countsByName.set(file.name, count);
    return count === 1 ? file : { ...file, name: file.name.replace(/(\.\w+)?$/, ` (${count})$1`) };
  });
}

/** Reads `pickedFiles` and replaces each zip with its tables. Sizes are checked before each read. */
export async function readInputFiles(pickedFiles: readonly PickedFile[]): Promise<InputFiles> {
  assertSizeWithinLimit(pickedFiles.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
  const files: InputFile[] = [];
  const ignoredFileNames: string[] = [];
  let unpackedSizeBytes = 0;

  for (const [index, pickedFile] of pickedFiles.entries()) {
    const bytes = await pickedFile.readBytes();
    const isZip = ZIP_SIGNATURE.every((byte, offset) => bytes[offset] === byte);
    const members = isZip ? listMembers(pickedFile.name, bytes) : null;
    unpackedSizeBytes +=
      members?.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) ?? bytes.length;
    assertSizeWithinLimit(unpackedSizeBytes);
    if (!members) {
      files.push({ name: pickedFile.name, groupKey: '', bytes });
      continue;
    }
    const bytesByPath = unzipArchive(pickedFile.name, bytes, {
      filter: ({ name }) => hasTableExtension(name) && !SYSTEM_PATH_PATTERN.test(name),
    });
    for (const { path } of members) {
      const { directory, baseName } = splitPath(path);
      const memberBytes = bytesByPath[path];
      if (memberBytes) {
        const groupKey = `${index + 1}/${pickedFile.name}/${directory}`;
        files.push({ name: baseName, groupKey, bytes: memberBytes });
      } else {
        ignoredFileNames.push(baseName);
      }
    }
  }
  return { files: disambiguateNames(files), ignoredFileNames };
}
