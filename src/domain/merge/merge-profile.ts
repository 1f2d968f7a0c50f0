import { addDays } from '../calendar';
import { type Child, sortChildren } from '../child';
import { findCurrentSession } from '../contraction-session';
import { isExpecting, type Profile, type ProfileChanges } from '../profile';
import type { CanonicalIds } from './child-identity';
import type { History } from './history';

/** A child born within this many days before a due date is the child of that pregnancy. */
const EARLIEST_BIRTH_DAYS_BEFORE_DUE = 140;

function isChildOfPregnancy({ birthDate }: Child, { dueDate }: Profile): boolean {
  return dueDate !== null && birthDate >= addDays(dueDate, -EARLIEST_BIRTH_DAYS_BEFORE_DUE);
}

/** Entering a stage selects what the command that enters it on this phone selects. */
function getStageChanges(profile: Profile, history: History): ProfileChanges {
  if (findCurrentSession(history.sessions.records)) {
    return profile.stage === 'labor' ? {} : { stage: 'labor', selectedChildId: null };
  }
  const baby = sortChildren(history.children.records).find((child) =>
    isChildOfPregnancy(child, profile),
  );
  if (isExpecting(profile) && baby) {
    return { stage: 'newborn', dueDate: null, selectedChildId: baby.id };
  }
  return profile.stage === 'labor' ? { stage: 'pregnancy' } : {};
}

/**
 * Returns this phone's profile, made consistent with the merged `history`. Settings are personal,
 * and a partner's due date must never restart updates that were stopped, so only a missing number
 * to call is taken from `incoming`.
 */
export function mergeProfile(
  local: Profile,
  incoming: Profile | null,
  history: History,
  canonicalIds: CanonicalIds,
): Profile {
  function findChildId(childId: string | null): string | null {
    const canonicalId = childId === null ? undefined : canonicalIds.get(childId);
    return history.children.records.find(({ id }) => id === canonicalId)?.id ?? null;
  }

  return {
    ...local,
    careProviderPhoneNumber:
      local.careProviderPhoneNumber ?? incoming?.careProviderPhoneNumber ?? null,
    selectedChildId: findChildId(local.selectedChildId),
    medicineReminders: local.medicineReminders.flatMap((reminder) => {
      const childId = findChildId(reminder.childId);
      return childId === null ? [] : [{ ...reminder, childId }];
    }),
    ...getStageChanges(local, history),
  };
}
