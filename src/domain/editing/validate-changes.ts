import { MS_PER_MINUTE, SECONDS_PER_MINUTE } from '../duration';
import type { Contraction, Entry, NursingFeed } from '../entry';
import { validateEntry } from '../entry-validation';
import { MINIMUM_CONTRACTION_MS } from '../labor/contractions';
import { type NumberRange, validateRange, type ValidationIssue } from '../validation';
import { applyEntryChanges } from './apply-changes';
import type { EntryChanges } from './entry-changes';
import { isEntryTemplate } from './entry-template';
import { getTotalSideMs } from './nursing-changes';

/** These limits apply to typed values only; a timer or an import can store longer ones. */
export const TYPED_SIDE_RANGE_SECONDS: NumberRange = {
  minimum: 0,
  maximum: 240 * SECONDS_PER_MINUTE,
};
export const TYPED_CONTRACTION_RANGE_MS: NumberRange = {
  minimum: MINIMUM_CONTRACTION_MS,
  maximum: 30 * MS_PER_MINUTE,
};

const SECOND_OF_MINUTE_RANGE: NumberRange = { minimum: 0, maximum: SECONDS_PER_MINUTE - 1 };

function createRequiredIssue(field: string): ValidationIssue {
  return { field, code: 'required', message: `${field} must have a value` };
}

function validateNursingSides(feed: NursingFeed, changes: EntryChanges): ValidationIssue[] {
  if (feed.endAt === null) {
    return [];
  }
  const rangeIssues = [
    ...validateRange('leftSeconds', changes.leftSeconds ?? null, TYPED_SIDE_RANGE_SECONDS),
    ...validateRange('rightSeconds', changes.rightSeconds ?? null, TYPED_SIDE_RANGE_SECONDS),
  ];
  if (rangeIssues.length > 0) {
    return rangeIssues;
  }
  const totalMs = getTotalSideMs(feed);
  if (isEntryTemplate(feed) && totalMs === 0) {
    return [createRequiredIssue('leftSeconds')];
  }
  const hasTypedMinutes = changes.leftSeconds !== undefined || changes.rightSeconds !== undefined;
  const spanMs = feed.endAt - feed.startAt;
  // The form shows whole minutes, so the sides may exceed the span by its hidden seconds.
  if (hasTypedMinutes && spanMs >= 0 && totalMs >= spanMs + MS_PER_MINUTE) {
    const message = `leftSeconds + rightSeconds must fit in ${spanMs} ms, received ${totalMs} ms`;
    return [{ field: 'rightSeconds', code: 'conflict', message }];
  }
  return [];
}

function validateContractionInput(
  contraction: Contraction,
  { durationMs, startSecond }: EntryChanges,
): ValidationIssue[] {
  const isDurationMissing = isEntryTemplate(contraction)
    ? typeof durationMs !== 'number'
    : durationMs === null && contraction.endAt !== null;
  return [
    ...(isDurationMissing ? [createRequiredIssue('durationMs')] : []),
    ...validateRange('durationMs', durationMs ?? null, TYPED_CONTRACTION_RANGE_MS),
    ...validateRange('startSecond', startSecond ?? null, SECOND_OF_MINUTE_RANGE),
  ];
}

/** The rules for typed input. Values that an import left empty may stay empty. */
function validateFormRules(entry: Entry, edited: Entry, changes: EntryChanges): ValidationIssue[] {
  const isNew = isEntryTemplate(entry);
  if (edited.type === 'bottle' && entry.type === 'bottle') {
    const isMissing = edited.amountMl === null && (isNew || entry.amountMl !== null);
    return isMissing ? [createRequiredIssue('amountMl')] : [];
  }
  if (edited.type === 'pump' && entry.type === 'pump') {
    const isMissing = edited.totalMl === null && (isNew || entry.totalMl !== null);
    return isMissing ? [createRequiredIssue('totalMl')] : [];
  }
  if (edited.type === 'contraction') {
    return validateContractionInput(edited, changes);
  }
  return edited.type === 'nursing' ? validateNursingSides(edited, changes) : [];
}

/** Returns every rule that the stored entry or template `entry` violates after `changes`. */
export function validateEntryChanges(
  entry: Entry,
  changes: EntryChanges,
  now: number,
): ValidationIssue[] {
  const editedEntry = applyEntryChanges(entry, changes, now);
  return [
    ...validateFormRules(entry, editedEntry, changes),
    ...validateEntry(editedEntry, now, isEntryTemplate(entry) ? undefined : entry),
  ];
}
