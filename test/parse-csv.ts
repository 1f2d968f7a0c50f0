import Papa from 'papaparse';

import type { OutgoingFile } from '@/services/files';

/** Returns the data rows of the file `name`, keyed by column. */
export function parseCsvFile(
  files: readonly OutgoingFile[],
  name: string,
): Record<string, string>[] {
  const file = files.find((candidate) => candidate.name === name);
  if (!file) {
    throw new Error(`files has no file with name ${name}`);
  }
  const options = { header: true, delimiter: ',', newline: '\r\n', skipEmptyLines: true } as const;
  return Papa.parse<Record<string, string>>(file.text, options).data;
}
