import type { Child } from '@/domain/child';
import { type ChildDetails, validateChild } from '@/domain/child-validation';
import { createTombstone, getNextUpdatedAt } from '@/domain/stored-record';
import { assertNoIssues } from '@/domain/validation';

import type { CommandContext } from './command-runner';
import { getToday } from './get-today';
import { readProfile } from './read-profile';
import { updateProfile } from './update-profile';

export async function getChild({ database }: CommandContext, childId: string): Promise<Child> {
  // Unlike `findById`, `findAll` is served from memory, and every entry write calls this.
  const child = (await database.children.findAll()).find(({ id }) => id === childId);
  if (!child) {
    throw new Error(`no child has childId ${childId}`);
  }
  return child;
}

/** A null `childId` selects the pregnancy. */
export async function selectChild(context: CommandContext, childId: string | null): Promise<void> {
  await updateProfile(context, { selectedChildId: childId });
}

export async function addChild(context: CommandContext, details: ChildDetails): Promise<Child> {
  assertNoIssues(validateChild(details, getToday(context)));
  const now = context.clock.getNow();
  const child = { ...details, id: context.createId(), createdAt: now, updatedAt: now };
  await context.database.children.write([child]);
  return child;
}

export async function updateChild(
  context: CommandContext,
  childId: string,
  details: ChildDetails,
): Promise<void> {
  assertNoIssues(validateChild(details, getToday(context)));
  const child = await getChild(context, childId);
  const updatedAt = getNextUpdatedAt(child, context.clock.getNow());
  await context.database.children.write([{ ...child, ...details, updatedAt }]);
}

/**
 * Deletes a child with its entries and medicine reminders. The child record is deleted last, so
 * that an interruption leaves no entry without a child and the removal can be repeated.
 */
export async function removeChild(context: CommandContext, childId: string): Promise<void> {
  const { database, clock } = context;
  const now = clock.getNow();
  const child = await getChild(context, childId);
  const entries = await database.entries.find({ childIds: [childId], order: 'oldest-first' });
  await database.entries.write(
    [],
    entries.map((entry) => createTombstone(entry, now)),
  );

  const profile = await readProfile(context);
  if (profile) {
    await updateProfile(context, {
      selectedChildId: profile.selectedChildId === childId ? null : profile.selectedChildId,
      medicineReminders: profile.medicineReminders.filter((item) => item.childId !== childId),
    });
  }
  await database.children.write([], [createTombstone(child, now)]);
}
