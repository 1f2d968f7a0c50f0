import { deepEqual } from 'rxdb/plugins/core';

import type { AppData } from '@/domain/app-data';
import { type Child, sortChildren } from '@/domain/child';
import { findCurrentSession } from '@/domain/contraction-session';
import { filterByType } from '@/domain/entry';
import { PROFILE_ID } from '@/domain/profile';

import type { Database } from '../database';
import { readChildActivities } from './child-activities';

const previousResults = new WeakMap<Database, AppData>();

function reuseIfEqual<Value>(value: Value, previousValue: Value | undefined): Value {
  return previousValue !== undefined && deepEqual(value, previousValue) ? previousValue : value;
}

function reuseChildren(children: readonly Child[], previousChildren: readonly Child[] = []) {
  const reusedChildren = children.map((child) =>
    reuseIfEqual(
      child,
      previousChildren.find(({ id }) => id === child.id),
    ),
  );
  return reuseIfEqual<readonly Child[]>(reusedChildren, previousChildren);
}

/**
 * Reads the state that stays in memory. An unchanged profile, child, session or contraction list
 * is the same object as in the previous result for `database`, so its subscribers do not re-render.
 */
export async function readAppData(database: Database, now: number): Promise<AppData> {
  const [profiles, storedChildren, sessions] = await Promise.all([
    database.profile.findAll(),
    database.children.findAll(),
    database.sessions.findAll(),
  ]);
  const children = sortChildren(storedChildren);
  const currentSession = findCurrentSession(sessions);
  const [activities, sessionEntries] = await Promise.all([
    readChildActivities(database, children, now),
    currentSession ? database.entries.findBySession(currentSession.id) : [],
  ]);

  const previous = previousResults.get(database);
  const appData: AppData = {
    profile: reuseIfEqual(profiles.find(({ id }) => id === PROFILE_ID) ?? null, previous?.profile),
    children: reuseChildren(children, previous?.children),
    activities,
    currentSession: reuseIfEqual(currentSession, previous?.currentSession),
    contractions: reuseIfEqual<AppData['contractions']>(
      filterByType(sessionEntries, 'contraction'),
      previous?.contractions,
    ),
  };
  previousResults.set(database, appData);
  return appData;
}
