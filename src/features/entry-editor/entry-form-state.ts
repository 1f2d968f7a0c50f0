import type { EntryChanges } from '@/domain/editing/entry-changes';
import type { Entry } from '@/domain/entry';

/** What the fields of every entry form share. */
export interface EntryFormState {
  /** The stored entry or the template, without the user's changes. */
  originalEntry: Entry;
  changes: EntryChanges;
  addChanges: (changes: EntryChanges) => void;
  /** Returns the sentence for the first of `fields` that has an issue. */
  getError: (...fields: (keyof EntryChanges)[]) => string | null;
}

export interface EntryFormProps<T extends Entry = Entry> {
  /** The entry as it would be saved now. */
  entry: T;
  form: EntryFormState;
}
