import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type Child, findSelectedChild } from '@/domain/child';
import type { ChildActivity } from '@/domain/child-activity';
import { createDefaultProfile, isExpecting, type Profile } from '@/domain/profile';

import { useRuntime } from './app-context';
import type { AppState } from './app-runtime';

/** Re-renders when the result of `selector` changes, by shallow comparison. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useRuntime().store, useShallow(selector));
}

/** Returns the stored profile, or the defaults before Welcome is completed. */
export function useProfile(): Profile {
  const profile = useAppState((state) => state.profile);
  const localeSettings = useAppState((state) => state.localeSettings);
  return useMemo(
    () => profile ?? createDefaultProfile(localeSettings, 0),
    [profile, localeSettings],
  );
}

export function useChildren(): readonly Child[] {
  return useAppState((state) => state.children);
}

export function useSelectedChild(): Child | null {
  return useAppState(({ children, selectedChildId }) =>
    findSelectedChild(children, selectedChildId),
  );
}

/** Returns the child whose Home is shown, or null for the pregnancy Home and the neutral Home. */
export function useHomeChild(): Child | null {
  return useAppState(({ profile, children, selectedChildId }) =>
    profile && isExpecting(profile)
      ? (children.find(({ id }) => id === selectedChildId) ?? null)
      : findSelectedChild(children, selectedChildId),
  );
}

export function useChildActivity(childId: string | null): ChildActivity | null {
  return useAppState(
    ({ activities }) => activities.find((activity) => activity.childId === childId) ?? null,
  );
}
