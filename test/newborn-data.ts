import { MS_PER_MINUTE } from '@/domain/duration';
import type { Entry, NursingFeed, NursingSide, Sleep } from '@/domain/entry';
import { createNursingDraft } from '@/domain/newborn/nursing-timer';
import type { StoredData } from '@dev/stored-data';

import { CHILD_ID, createChild, createNursingFeed, createProfile, createSleep } from './factories';
import { DEFAULT_NOW } from './instants';

export const TWIN_ID = 'child-2';

export function getMinutesAgo(minutes: number): number {
  return DEFAULT_NOW - minutes * MS_PER_MINUTE;
}

/** Returns a family in the newborn stage with one child, Noa. */
export function createNewbornData(entries: readonly Entry[] = []): StoredData {
  return { profile: createProfile({ stage: 'newborn' }), children: [createChild()], entries };
}

/** Returns a family with Noa, who is selected, and her twin Eli. */
export function createTwinsData(entries: readonly Entry[] = []): StoredData {
  const children = [createChild(), createChild({ id: TWIN_ID, name: 'Eli' })];
  return { ...createNewbornData(entries), children };
}

export function createOpenSleep(startAt: number, childId = CHILD_ID): Sleep {
  return createSleep({ childId, startAt, endAt: null });
}

export function createOpenNursing(
  side: NursingSide,
  startAt: number,
  childId = CHILD_ID,
): NursingFeed {
  return createNursingFeed(createNursingDraft(childId, side, startAt));
}
