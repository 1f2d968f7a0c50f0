import type { IsoDate } from '@/domain/calendar';
import type { EntryDraft } from '@/domain/entry';

import type { DateOrder } from './text/date-time';
import type { UnitId } from './text/quantity';

export const IMPORT_SOURCES = [
  'huckleberry',
  'baby-tracker',
  'nara',
  'glow',
  'baby-buddy',
  'newborn',
] as const;
export type ImportSource = (typeof IMPORT_SOURCES)[number];

export interface RowLocation {
  fileName: string;
  /** One-based, as a spreadsheet numbers it: title, header and empty rows are counted. */
  rowNumber: number;
}

/** A child as the files describe it. `key` is unique within one import. */
export interface SourceChild {
  key: string;
  name: string | null;
  birthDate: IsoDate | null;
}

export interface ImportRecord extends RowLocation {
  /** `draft.childId` is a `SourceChild.key`. A contraction's `sessionId` is empty when unknown. */
  draft: EntryDraft;
  /** The id that the entry had on the phone that exported it. */
  entryId: string | null;
}

export type SkipReason =
  | 'untracked-type'
  | 'dry-diaper'
  | 'no-end-time'
  | 'ends-before-start'
  | 'volume-too-large'
  | 'out-of-range'
  | 'missing-value'
  | 'text-too-long'
  | 'unreadable-time'
  | 'unreadable-value'
  | 'extra-cells'
  | 'unrecognized-file'
  | 'in-future';

export interface SkippedRow extends RowLocation {
  reason: SkipReason;
  /** The type name or cell text that caused the skip. */
  detail: string | null;
}

export type NoticeCode =
  'sides-divided-evenly' | 'pump-duration-dropped' | 'value-dropped' | 'unknown-contents';

/** A row that is imported with a value that was assumed or dropped. */
export interface RowNotice extends RowLocation {
  code: NoticeCode;
}

export interface ParsedImport {
  source: ImportSource;
  /** Data rows. Each one yields records, describes a child, or is in `skippedRows`. */
  rowCount: number;
  records: ImportRecord[];
  /** The children that at least one record belongs to. */
  children: SourceChild[];
  skippedRows: SkippedRow[];
  notices: RowNotice[];
  /** Files that hold no table, such as photos in a zip. */
  ignoredFileNames: string[];
}

export type Measure = 'volume' | 'weight' | 'length' | 'headCircumference' | 'temperature';

/** Its answer applies to every file whose dates do not reveal their order. */
export interface DateOrderQuestion {
  kind: 'date-order';
  fileName: string;
  exampleText: string;
  exampleDates: Record<DateOrder, IsoDate>;
}

export interface UnitQuestion {
  kind: 'unit';
  id: string;
  fileName: string;
  measure: Measure;
  exampleTexts: string[];
  unitIds: UnitId[];
}

export type FileQuestion = DateOrderQuestion | UnitQuestion;

export interface FileAnswers {
  dateOrder?: DateOrder;
  unitIdsByQuestionId?: Record<string, UnitId>;
}

export type ReadOutcome =
  | { status: 'needs-answers'; questions: FileQuestion[] }
  | { status: 'parsed'; parsedImport: ParsedImport };
