import type { Clock } from './clock';
import type { DateTimePicker } from './date-time-picker';
import type { FilePicker, FileSharer } from './files';
import type { Localization } from './localization';
import type { SqliteDriver } from './sqlite-driver';
import type { StoreBilling } from './store-billing';
import type { SurfaceServices } from './surface-services';
import type { SystemAppearance } from './system-appearance';

/** Everything that differs between a phone, the development entry and a test. */
export interface Services extends SurfaceServices {
  clock: Clock;
  localization: Localization;
  systemAppearance: SystemAppearance;
  /** Returns a new random record id. */
  createId: () => string;
  sqliteDriver: SqliteDriver;
  DateTimePicker: DateTimePicker;
  fileSharer: FileSharer;
  filePicker: FilePicker;
  storeBilling: StoreBilling;
}
