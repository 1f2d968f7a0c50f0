import { cleanupAsync, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { type ComponentType, Fragment, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { openDatabase } from '@/database/open-database';
import type { Entry } from '@/domain/entry';
import { AppProviders } from '@/features/launch/app-providers';
import { useRuntime } from '@/state/app-context';
import type { AppRuntime } from '@/state/app-runtime';
import { writeStoredData } from '@dev/stored-data';

import type { TestOptions } from './command-context';
import { createTestServices, type TestServices } from './test-services';
import { actAndFlush } from './user-actions';

export interface RenderAppOptions extends TestOptions {
  /** The link that launches the app. */
  url?: string;
  /** Changes the fakes before the first launch. */
  configureServices?: (services: TestServices) => void;
  wrapper?: ComponentType<{ children: ReactNode }>;
}

export interface RenderedApp {
  services: TestServices;
  getRuntime: () => AppRuntime;
  /** Returns every stored entry, oldest first. */
  readEntries: () => Promise<Entry[]>;
  advanceTime: (durationMs: number) => Promise<void>;
  returnToForeground: () => Promise<void>;
  /** Force-quits the app, lets `afterMs` pass and launches it on the same database file. */
  relaunch: (options?: { afterMs?: number; url?: string }) => Promise<void>;
}

const routeContext = getMockContext('src/app');
const foregroundListeners = new Set<(status: 'active') => void>();
let currentRuntime: AppRuntime | null = null;

function RuntimeProbe(): null {
  const runtime = useRuntime();
  useEffect(() => {
    currentRuntime = runtime;
  }, [runtime]);
  return null;
}

function getRuntime(): AppRuntime {
  if (!currentRuntime) {
    throw new Error('the app has not opened its database');
  }
  return currentRuntime;
}

/** Unmounts the app and waits until its database has closed. It also runs after each test. */
export async function quitApp(): Promise<void> {
  await cleanupAsync();
  await currentRuntime?.close();
  currentRuntime = null;
}

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    foregroundListeners.add(listener);
    return { remove: () => foregroundListeners.delete(listener) };
  });
});

afterEach(quitApp);

/** Launches the real routes on a new SQLite file that holds the records in `options`. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { wrapper: Wrapper = Fragment } = options;
  const services = createTestServices(options);

  async function launchApp(url = '/'): Promise<void> {
    render(
      <Wrapper>
        <AppProviders services={services}>
          <RuntimeProbe />
          <ExpoRoot context={routeContext} location={url} />
        </AppProviders>
      </Wrapper>,
    );
    while (screen.toJSON() === null) {
      await actAndFlush();
    }
    await actAndFlush();
  }

  await quitApp();
  const database = await openDatabase(services.sqliteDriver);
  await writeStoredData(database, options);
  await database.close();
  options.configureServices?.(services);
  await launchApp(options.url);

  return {
    services,
    getRuntime,
    readEntries: () => getRuntime().database.entries.find({ order: 'oldest-first' }),
    advanceTime: (durationMs) => actAndFlush(() => services.clock.advance(durationMs)),
    returnToForeground: () =>
      actAndFlush(() => [...foregroundListeners].forEach((listener) => listener('active'))),
    async relaunch({ afterMs = 0, url } = {}) {
      await quitApp();
      services.clock.advance(afterMs);
      await launchApp(url);
    },
  };
}
