import type { ImportSource } from './import-result';

/** The reason for which no file of a selection can be imported. */
export type ImportRefusal =
  | { code: 'too-large' | 'too-many-rows' }
  | { code: 'mixed-sources'; sources: ImportSource[] }
  | { code: 'missing-column'; fileName: string; columnName: string }
  | { code: 'unclosed-quote'; fileName: string; rowNumber: number }
  | { code: 'unreadable-times'; fileName: string; rowNumber: number; text: string }
  | { code: 'mixed-date-orders'; fileName: string; dayFirstText: string; monthFirstText: string }
  | {
      code:
        | 'empty-file'
        | 'unrecognized-file'
        | 'not-utf-8'
        | 'truncated-file'
        | 'damaged-archive'
        | 'workbook'
        | 'backup-file';
      fileName: string;
    };

export class ImportRefusalError extends Error {
  readonly refusal: ImportRefusal;

  constructor(refusal: ImportRefusal, options?: ErrorOptions) {
    super(`import refused: ${JSON.stringify(refusal)}`, options);
    this.name = 'ImportRefusalError';
    this.refusal = refusal;
  }
}
