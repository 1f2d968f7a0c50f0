import type { Clock } from './clock';
import type { DateTimePicker } from './date-time-picker';
import type { FilePicker, FileSharer } from './files';
import type { Localization } from './localization';
import type { SqliteDriver } from './sqlite-driver';

/** Everything that differs between a phone, the development entry and a test. */
export interface Services {
  clock: Clock;
  localization: Localization;
  /** Returns a new random record id. */
  createId: () => string;
  sqliteDriver: SqliteDriver;
  DateTimePicker: DateTimePicker;
  fileSharer: FileSharer;
  filePicker: FilePicker;
}
