import type { IsoDate } from '@/domain/calendar';
import { type Child, getChildDisplayName, sortChildren } from '@/domain/child';
import { type ChildDetails, validateChild } from '@/domain/child-validation';
import { assertNoIssues } from '@/domain/validation';
import type { SourceChild } from '@/file-formats/import/import-result';

import { deriveChildId } from './import-ids';

export type ChildChoice = { kind: 'existing'; childId: string } | ({ kind: 'new' } & ChildDetails);

/** Keyed by `SourceChild.key`. */
export type ChildChoices = ReadonlyMap<string, ChildChoice>;

/** The child that receives the entries of one source child. */
export interface ChildTarget {
  child: Child;
  isNew: boolean;
  /** Identifies the child in entry ids without its record id, which differs between phones. */
  identity: string;
}

/** Returns the choice that needs no question, or null when the user has to choose. */
export function findSettledChoice(
  { name, birthDate }: SourceChild,
  children: readonly Child[],
  today: IsoDate,
): ChildChoice | null {
  const [match, ...otherMatches] = children.filter(
    (child) =>
      getChildDisplayName(child, children).toLowerCase() === name?.toLowerCase() &&
      (birthDate === null || birthDate === child.birthDate),
  );
  if (match && otherMatches.length === 0) {
    return { kind: 'existing', childId: match.id };
  }
  // With other children stored, this could be one of them under another name.
  if (children.length > 0 || birthDate === null) {
    return null;
  }
  return validateChild({ name, birthDate }, today).length === 0
    ? { kind: 'new', name, birthDate }
    : null;
}

function getIdentity(sourceChild: SourceChild, child: Child, children: readonly Child[]): string {
  if (sourceChild.name !== null) {
    return sourceChild.name.toLowerCase();
  }
  const twins = children.filter(({ birthDate }) => birthDate === child.birthDate);
  return `${child.birthDate}#${twins.indexOf(child)}`;
}

/** Returns the target of each source child by key. A new child that an earlier run stored is reused. */
export function resolveChildTargets(
  sourceChildren: readonly SourceChild[],
  choices: ChildChoices,
  { storedChildren, now, today }: { storedChildren: readonly Child[]; now: number; today: IsoDate },
): Map<string, ChildTarget> {
  const children = sortChildren(storedChildren);

  function resolveChild(key: string): Child {
    const choice = choices.get(key);
    const id = choice?.kind === 'new' ? deriveChildId(choice) : choice?.childId;
    const knownChild = children.find((child) => child.id === id);
    if (knownChild) {
      return knownChild;
    }
    if (choice?.kind !== 'new') {
      throw new Error(`choices must name a stored child for key ${key}, received childId ${id}`);
    }
    assertNoIssues(validateChild(choice, today));
    // Children are displayed in `createdAt` order, so each needs a later value than the last.
    const createdAt = Math.max(now, (children.at(-1)?.createdAt ?? 0) + 1);
    const { name, birthDate } = choice;
    const newChild = { id: deriveChildId(choice), name, birthDate, createdAt, updatedAt: now };
    children.push(newChild);
    return newChild;
  }

  return new Map(
    sourceChildren.map((sourceChild) => {
      const child = resolveChild(sourceChild.key);
      const identity = getIdentity(sourceChild, child, children);
      return [sourceChild.key, { child, isNew: !storedChildren.includes(child), identity }];
    }),
  );
}
