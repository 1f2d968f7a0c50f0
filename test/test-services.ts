import type { Services } from '@/services/services';
import { createFakeStoreBilling } from '@dev/fakes/fake-store-billing';
import { createFakeSurfaceServices } from '@dev/fakes/fake-surface-services';

import type { TestOptions } from './command-context';
import { createFakeClock } from './fake-clock';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakeFilePicker, createFakeFileSharer } from './fake-files';
import { createFakeLocalization } from './fake-localization';
import { DEFAULT_NOW } from './instants';
import { createSequentialId } from './sequential-id';
import { createTemporarySqliteDriver } from './temporary-sqlite-driver';

export function createTestServices(options: TestOptions = {}) {
  return {
    clock: createFakeClock(options.now ?? DEFAULT_NOW),
    localization: createFakeLocalization(options.localeSettings),
    systemAppearance: { getFontScale: (): number => 1, applyThemePreference: jest.fn() },
    createId: createSequentialId,
    sqliteDriver: createTemporarySqliteDriver(),
    DateTimePicker: FakeDateTimePicker,
    fileSharer: createFakeFileSharer(),
    filePicker: createFakeFilePicker(),
    storeBilling: createFakeStoreBilling({ isSubscribed: options.entitlement?.pro }),
    ...createFakeSurfaceServices(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
