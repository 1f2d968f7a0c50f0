import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CommandRunner, createCommandRunner } from '@/commands/command-runner';
import type { Database } from '@/database/database';
import { openDatabase } from '@/database/open-database';
import { readAppData } from '@/database/queries/app-data';
import type { AppData } from '@/domain/app-data';
import type { LocaleSettings } from '@/domain/locale-settings';
import type { Services } from '@/services/services';

import { observeQuery } from './live-query';

export interface AppState extends AppData {
  /** Follows `profile.selectedChildId`, except that a link can change it without a write. */
  selectedChildId: string | null;
  /** True once a link has chosen a screen, after which the launch must not choose another. */
  hasOpenedLink: boolean;
  localeSettings: LocaleSettings;
  /** The error of the latest read, or null. While it is set, the other fields may be stale. */
  readError: unknown;
}

/** The open database with its command queue and in-memory state. It does not depend on React. */
export interface AppRuntime {
  database: Database;
  store: StoreApi<AppState>;
  /** Resolves after the command has committed and `store` reflects it. */
  runCommand: CommandRunner;
  /** Reads the phone's locale settings and the stored data again. */
  refreshState: () => Promise<void>;
  /** Selects a child, or the pregnancy for a null `childId`, in memory only. */
  showChild: (childId: string | null) => void;
  close: () => Promise<void>;
}

export type RuntimeServices = Pick<
  Services,
  'clock' | 'localization' | 'createId' | 'sqliteDriver'
>;

function applyAppData(state: AppState, appData: AppData): AppState {
  const storedChildId = appData.profile?.selectedChildId ?? null;
  const hasSelectionChanged =
    storedChildId !== state.profile?.selectedChildId ||
    appData.profile?.stage !== state.profile?.stage;
  const selectedChildId = hasSelectionChanged ? storedChildId : state.selectedChildId;
  return { ...state, ...appData, selectedChildId, readError: null };
}

/** Opens the database and hydrates the store. Rejects, with the database closed, if either fails. */
export async function startAppRuntime(services: RuntimeServices): Promise<AppRuntime> {
  const { clock, localization, createId, sqliteDriver } = services;
  const database = await openDatabase(sqliteDriver);
  const enqueueCommand = createCommandRunner({ database, clock, localization, createId });
  const store = createStore<AppState>(() => ({
    profile: null,
    children: [],
    activities: [],
    currentSession: null,
    contractions: [],
    selectedChildId: null,
    hasOpenedLink: false,
    localeSettings: localization.getSettings(),
    readError: null,
  }));
  const appDataQuery = observeQuery(
    database,
    ['profile', 'children', 'sessions', 'entries'],
    () => readAppData(database, clock.getNow()),
    {
      onResult: (appData) => store.setState((state) => applyAppData(state, appData)),
      onError: (readError) => store.setState({ readError }),
    },
  );

  async function closeRuntime(): Promise<void> {
    appDataQuery.stop();
    await enqueueCommand(() => database.close());
  }

  await appDataQuery.waitUntilCurrent();
  const { readError } = store.getState();
  if (readError !== null) {
    await closeRuntime();
    throw readError;
  }

  return {
    database,
    store,
    async runCommand(command) {
      const result = await enqueueCommand(command);
      await appDataQuery.waitUntilCurrent();
      return result;
    },
    refreshState() {
      store.setState({ localeSettings: localization.getSettings() });
      return appDataQuery.refresh();
    },
    showChild: (childId) => store.setState({ selectedChildId: childId }),
    close: closeRuntime,
  };
}
