import { createContext, use } from 'react';

import type { CommandRunner } from '@/commands/command-runner';
import type { Services } from '@/services/services';

import type { AppRuntime } from './app-runtime';

interface AppContextValue {
  services: Services;
  runtime: AppRuntime;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) {
    throw new Error('AppContext has no provider above this component');
  }
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useRuntime(): AppRuntime {
  return useAppContext().runtime;
}

export function useRunCommand(): CommandRunner {
  return useRuntime().runCommand;
}
