import type { EntryDraft } from '@/domain/entry';

import type { Columns } from './columns';
import type { ImportSource, SkipReason, SourceChild } from './import-result';
import type { Row } from './row';
import type { DateOrder } from './text/date-time';

/** The fields of an entry that depend on its type. The conditional distributes the union. */
export type EntryValues<Draft extends EntryDraft = EntryDraft> = Draft extends EntryDraft
  ? Omit<Draft, 'childId' | 'note'>
  : never;

/** How to read one kind of CSV file. */
export interface TableLayout {
  /** A file that lacks one of these is refused. */
  requiredColumns: readonly string[];
  /** Returns no entries for a row that only describes a child. Throws `SkippedRowError`. */
  readEntries: (row: Row) => EntryValues[];
}

/** The export format of one app. */
export interface ImportFormat {
  source: ImportSource;
  /** The columns from which a file's date order is inferred. */
  dateColumns: readonly string[];
  /** The order of dates in the app's own spelling, if it does not depend on the phone's locale. */
  nativeDates?: { pattern: RegExp; order: DateOrder };
  /** Whole numbers can have a thousands separator. */
  usesDigitGrouping?: boolean;
  /** The app writes rows that are one cell short. */
  omitsLastCell?: boolean;
  /** Returns null when `columns` is not a header of this format. */
  findLayout: (columns: Columns, fileName: string) => TableLayout | null;
  readChild: (row: Row) => SourceChild;
  readNote: (row: Row) => string;
  /** Only this app's own files have ids that its entries can keep. */
  readEntryId?: (row: Row) => string | null;
}

export class SkippedRowError extends Error {
  readonly reason: SkipReason;
  readonly detail: string | null;

  constructor(reason: SkipReason, detail: string | null = null) {
    super(`row skipped with reason ${reason} and detail ${detail}`);
    this.name = 'SkippedRowError';
    this.reason = reason;
    this.detail = detail;
  }
}

/** Returns the layout of a file whose rows are all of the type `typeName`, which has no entry type. */
export function createUntrackedLayout(typeName: string): TableLayout {
  return {
    requiredColumns: [],
    readEntries() {
      throw new SkippedRowError('untracked-type', typeName);
    },
  };
}

/** Returns the child of a format that identifies children by `name`, which can be empty. */
export function createNamedChild(name: string): SourceChild {
  const normalizedName = name.normalize('NFC');
  return { key: normalizedName.toLowerCase(), name: normalizedName || null, birthDate: null };
}
