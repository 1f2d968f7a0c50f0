import { MS_PER_MINUTE, MS_PER_SECOND, SECONDS_PER_MINUTE } from '../duration';
import type { ChildEntry, Contraction, Entry, PumpSession } from '../entry';
import type { EntryChanges } from './entry-changes';
import { isEntryTemplate } from './entry-template';
import { applyNursingChanges } from './nursing-changes';

function applyTextChange(storedText: string | null, typedText: string | undefined): string | null {
  return typedText === undefined ? storedText : typedText.trim() || null;
}

function setSecondOfMinute(instant: number, second: number | null | undefined): number {
  if (typeof second !== 'number' || Number.isNaN(second) || second >= SECONDS_PER_MINUTE) {
    return instant;
  }
  return instant - (instant % MS_PER_MINUTE) + second * MS_PER_SECOND;
}

/** A contraction keeps its length when its start moves. */
function applyContractionChanges(contraction: Contraction, changes: EntryChanges): Contraction {
  const { startAt: storedStartAt, endAt: storedEndAt } = contraction;
  const storedDurationMs = storedEndAt === null ? null : storedEndAt - storedStartAt;
  const typedDurationMs = Number.isNaN(changes.durationMs) ? null : changes.durationMs;
  const durationMs = typedDurationMs ?? storedDurationMs;
  // A template starts at the current time, so its length extends into the past.
  const defaultStartAt = storedStartAt - (isEntryTemplate(contraction) ? (durationMs ?? 0) : 0);
  const startAt = setSecondOfMinute(changes.startAt ?? defaultStartAt, changes.startSecond);
  return { ...contraction, startAt, endAt: durationMs === null ? null : startAt + durationMs };
}

function applyPumpChanges(pump: PumpSession, changes: EntryChanges): PumpSession {
  const {
    startAt = pump.startAt,
    leftMl = pump.leftMl,
    rightMl = pump.rightMl,
    totalMl = pump.totalMl,
    durationMinutes = pump.durationMinutes,
  } = changes;
  return { ...pump, startAt, leftMl, rightMl, totalMl, durationMinutes };
}

function applyChildEntryChanges(entry: ChildEntry, changes: EntryChanges, now: number): ChildEntry {
  const { startAt = entry.startAt } = changes;
  switch (entry.type) {
    case 'nursing':
      return applyNursingChanges(entry, changes, now);
    case 'bottle': {
      const { amountMl = entry.amountMl, contents = entry.contents } = changes;
      return { ...entry, startAt, amountMl, contents };
    }
    case 'sleep': {
      const { endAt = entry.endAt } = changes;
      return { ...entry, startAt, endAt };
    }
    case 'diaper': {
      const { kind = entry.kind, stoolColor = entry.stoolColor } = changes;
      return { ...entry, startAt, kind, stoolColor: changes.kind === 'wet' ? null : stoolColor };
    }
    case 'growth': {
      const {
        weightGrams = entry.weightGrams,
        lengthCm = entry.lengthCm,
        headCircumferenceCm = entry.headCircumferenceCm,
      } = changes;
      return { ...entry, startAt, weightGrams, lengthCm, headCircumferenceCm };
    }
    case 'medicine': {
      const name = applyTextChange(entry.name, changes.name) ?? '';
      return { ...entry, startAt, name, dose: applyTextChange(entry.dose, changes.dose) };
    }
    case 'temperature': {
      const { temperatureCelsius = entry.temperatureCelsius } = changes;
      return { ...entry, startAt, temperatureCelsius: temperatureCelsius ?? NaN };
    }
  }
}

/** Returns `entry` with `changes` applied. The result may be invalid; see `validateEntryChanges`. */
export function applyEntryChanges(entry: Entry, changes: EntryChanges, now: number): Entry {
  const note = applyTextChange(entry.note, changes.note);
  switch (entry.type) {
    case 'contraction':
      return { ...applyContractionChanges(entry, changes), note };
    case 'pump':
      return { ...applyPumpChanges(entry, changes), note };
    default: {
      const { childId = entry.childId } = changes;
      return { ...applyChildEntryChanges(entry, changes, now), childId, note };
    }
  }
}

/** Returns the changes that set the amount per side. The total becomes their sum. */
export function getPumpSideChanges(leftMl: number | null, rightMl: number | null): EntryChanges {
  const hasAmount = leftMl !== null || rightMl !== null;
  return { leftMl, rightMl, totalMl: hasAmount ? (leftMl ?? 0) + (rightMl ?? 0) : null };
}

/** Returns the changes that set the total, which the amounts per side would contradict. */
export function getPumpTotalChanges(totalMl: number | null): EntryChanges {
  return { leftMl: null, rightMl: null, totalMl };
}
