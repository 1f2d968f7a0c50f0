import type { Command } from '@/commands/command-runner';
import { type EntryEdit, saveEntryChanges, undoEntryEdit } from '@/commands/editing/save-entry';
import { addEntry, deleteEntry } from '@/commands/entries';
import { MS_PER_SECOND } from '@/domain/duration';
import type { EntryChanges } from '@/domain/editing/entry-changes';

import { findOpenTimer, type Model, type ModelEntry } from './model';
import { expectRefusal, setModelEntry, type Simulation } from './simulation';
import { logEntry, offerRestore } from './tap-steps';

const MAXIMUM_AMOUNT_ML = 500;

function isValidEdit(model: Model, entry: ModelEntry, editedEntry: ModelEntry): boolean {
  const { type, childId, startAt, endAt, amountMl } = editedEntry;
  const newInstants = [startAt, endAt ?? startAt].filter(
    (instant) => instant !== entry.startAt && instant !== entry.endAt,
  );
  const openTimer = endAt === null ? findOpenTimer(model, type, childId) : undefined;
  return (
    newInstants.every((instant) => instant <= model.now) &&
    (endAt === null || endAt >= startAt) &&
    amountMl <= MAXIMUM_AMOUNT_ML &&
    (openTimer === undefined || openTimer === entry)
  );
}

/** Saves `changes`, which must produce `expectedValues` or, if those are invalid, be refused. */
async function editEntry(
  simulation: Simulation,
  entry: ModelEntry,
  changes: EntryChanges,
  expectedValues: Partial<ModelEntry>,
): Promise<void> {
  const { model, runtime } = simulation;
  const editedEntry = { ...entry, ...expectedValues };
  const command: Command<EntryEdit> = (context) => saveEntryChanges(context, entry.id, changes);
  if (!isValidEdit(model, entry, editedEntry)) {
    return expectRefusal(simulation, command);
  }
  const edit = await runtime.runCommand(command);
  setModelEntry(simulation, editedEntry);
  simulation.undo = async () => {
    await runtime.runCommand((context) => undoEntryEdit(context, edit));
    // A nursing side that was tapped after the edit is a later change, which Undo keeps.
    if (model.entries.get(entry.id) === editedEntry) {
      setModelEntry(simulation, entry);
    }
  };
}

export function editNote(simulation: Simulation, entry: ModelEntry, note: string) {
  return editEntry(simulation, entry, { note }, { note: note === '' ? null : note });
}

export function editAmount(simulation: Simulation, entry: ModelEntry, amountMl: number) {
  const changes = entry.type === 'pump' ? { totalMl: amountMl } : { amountMl };
  return editEntry(simulation, entry, changes, { amountMl });
}

export function moveToChild(simulation: Simulation, entry: ModelEntry, childId: string) {
  return editEntry(simulation, entry, { childId }, { childId });
}

/** Moves a completed `entry` by `offsetMs` without changing its duration. */
export function shiftEntry(simulation: Simulation, entry: ModelEntry, offsetMs: number) {
  const times = { startAt: entry.startAt + offsetMs, endAt: Number(entry.endAt) + offsetMs };
  return editEntry(simulation, entry, times, times);
}

/** Moves the start of an open or completed sleep or nursing feed `durationMs` earlier. */
export function extendStart(simulation: Simulation, entry: ModelEntry, durationMs: number) {
  const startAt = entry.startAt - durationMs;
  if (entry.type === 'nursing' && entry.endAt === entry.startAt && entry.nursingSeconds === 0) {
    // A feed without a duration moves as a whole.
    return editEntry(simulation, entry, { startAt }, { startAt, endAt: startAt });
  }
  const addedSeconds = entry.type === 'nursing' ? durationMs / MS_PER_SECOND : 0;
  const nursingSeconds = entry.nursingSeconds + addedSeconds;
  return editEntry(simulation, entry, { startAt }, { startAt, nursingSeconds });
}

/** Sets the end of an open or completed `sleep`. A negative `durationMs` must be refused. */
export function editSleepEnd(simulation: Simulation, sleep: ModelEntry, durationMs: number) {
  const endAt = sleep.startAt + durationMs;
  return editEntry(simulation, sleep, { endAt }, { endAt });
}

export function addPastSleep(simulation: Simulation, childId: string, durationMs: number) {
  const { now } = simulation.model;
  const values = { type: 'sleep', childId, startAt: now - durationMs, endAt: now } as const;
  return logEntry(simulation, (context) => addEntry(context, { ...values, note: null }), values);
}

export async function removeEntry(simulation: Simulation, entry: ModelEntry): Promise<void> {
  const { model, runtime } = simulation;
  const deletedEntry = await runtime.runCommand((context) => deleteEntry(context, entry.id));
  model.entries.delete(entry.id);
  offerRestore(simulation, deletedEntry, entry);
}
