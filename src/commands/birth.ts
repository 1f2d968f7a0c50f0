import { type Child, sortChildren } from '@/domain/child';
import { type ChildDetails, validateChild } from '@/domain/child-validation';
import { getNextUpdatedAt } from '@/domain/stored-record';
import { assertNoIssues } from '@/domain/validation';

import type { CommandContext } from './command-runner';
import { getToday } from './get-today';
import { endCurrentSession } from './labor/end-session';
import { readProfile } from './read-profile';
import { updateProfile } from './update-profile';

export interface ChildDraft extends ChildDetails {
  /** Chosen by the form, so that a retry replaces the record that a failed attempt stored. */
  id: string;
}

/**
 * Returns one record per draft. A draft replaces the stored child with its id. A relaunch loses
 * those ids, so until the birth is complete a draft also replaces a child with the same details.
 */
function createChildRecords(
  drafts: readonly ChildDraft[],
  storedChildren: readonly Child[],
  isBirthComplete: boolean,
  now: number,
): Child[] {
  const usedIds = new Set(drafts.map(({ id }) => id));

  function findStoredChild({ id, name, birthDate }: ChildDraft): Child | undefined {
    const childWithId = storedChildren.find((child) => child.id === id);
    if (childWithId || isBirthComplete) {
      return childWithId;
    }
    return storedChildren.find(
      (child) => !usedIds.has(child.id) && child.name === name && child.birthDate === birthDate,
    );
  }

  return drafts.map((draft, index) => {
    const storedChild = findStoredChild(draft);
    if (!storedChild) {
      // Children are displayed in `createdAt` order, so twins need distinct values.
      return { ...draft, createdAt: now + index, updatedAt: now };
    }
    usedIds.add(storedChild.id);
    const { name, birthDate } = draft;
    return { ...storedChild, name, birthDate, updatedAt: getNextUpdatedAt(storedChild, now) };
  });
}

/**
 * Stores the children, ends any contraction session and moves the profile to the newborn stage.
 * The profile is written last, so an interruption leaves a pregnancy beside the stored children,
 * from which the command can be repeated.
 */
export async function recordBirth(
  context: CommandContext,
  drafts: readonly ChildDraft[],
): Promise<void> {
  const { database, clock } = context;
  const now = clock.getNow();
  const today = getToday(context);
  assertNoIssues(drafts.flatMap((draft) => validateChild(draft, today)));

  const profile = await readProfile(context);
  const storedChildren = sortChildren(await database.children.findAll());
  const children = createChildRecords(drafts, storedChildren, profile?.stage === 'newborn', now);
  const firstChild = children.at(0);
  if (!firstChild) {
    throw new RangeError('drafts must have at least 1 item, received 0');
  }
  await database.children.write(children);
  await endCurrentSession(context);
  await updateProfile(context, { stage: 'newborn', dueDate: null, selectedChildId: firstChild.id });
}
