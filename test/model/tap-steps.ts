import type { Command } from '@/commands/command-runner';
import { deleteEntry, restoreEntry } from '@/commands/entries';
import { endSessionAndLeaveLabor } from '@/commands/labor/end-session';
import { endContraction, startContraction } from '@/commands/labor/time-contraction';
import { endNursing, toggleNursingSide } from '@/commands/newborn/nursing';
import { logBottleFeed, logDiaper, logPumpSession } from '@/commands/newborn/quick-log';
import { endSleep, startSleep } from '@/commands/newborn/sleep';
import { MS_PER_SECOND } from '@/domain/duration';
import type { DiaperKind, Entry, NursingSide } from '@/domain/entry';

import { findOpenTimer, getNursingSeconds, type ModelEntry } from './model';
import { addModelEntry, setModelEntry, type Simulation } from './simulation';

const MINIMUM_CONTRACTION_MS = 5 * MS_PER_SECOND;

/** Runs a `command` that adds an entry, whose Undo deletes it. */
export async function logEntry(
  simulation: Simulation,
  command: Command<Entry>,
  expectedValues: Parameters<typeof addModelEntry>[2],
): Promise<void> {
  const entry = await simulation.runtime.runCommand(command);
  addModelEntry(simulation, entry, expectedValues);
  simulation.undo = async () => {
    await simulation.runtime.runCommand((context) => deleteEntry(context, entry.id));
    simulation.model.entries.delete(entry.id);
  };
}

/** Makes Undo restore `storedEntry` in the app and `modelEntry` in the model. */
export function offerRestore(
  simulation: Simulation,
  storedEntry: Entry,
  modelEntry: ModelEntry,
): void {
  simulation.undo = async () => {
    await simulation.runtime.runCommand((context) => restoreEntry(context, storedEntry));
    setModelEntry(simulation, modelEntry);
  };
}

export function tapBottle(simulation: Simulation, childId: string, amountMl: number) {
  return logEntry(
    simulation,
    (context) => logBottleFeed(context, childId, { amountMl, contents: 'formula' }),
    { type: 'bottle', childId, amountMl },
  );
}

export function tapPump(simulation: Simulation, amountMl: number) {
  const values = { leftMl: null, rightMl: null, totalMl: amountMl, durationMinutes: null };
  return logEntry(simulation, (context) => logPumpSession(context, values), {
    type: 'pump',
    childId: null,
    amountMl,
  });
}

export function tapDiaper(simulation: Simulation, childId: string, kind: DiaperKind) {
  return logEntry(simulation, (context) => logDiaper(context, childId, kind), {
    type: 'diaper',
    childId,
    kind,
  });
}

export async function tapSleep(simulation: Simulation, childId: string): Promise<void> {
  const { model, runtime } = simulation;
  const sleep = findOpenTimer(model, 'sleep', childId);
  if (!sleep) {
    const values = { type: 'sleep', childId, endAt: null } as const;
    return logEntry(simulation, (context) => startSleep(context, childId), values);
  }
  const { previousTimer } = await runtime.runCommand((context) => endSleep(context, childId));
  setModelEntry(simulation, { ...sleep, endAt: Math.max(sleep.startAt, model.now) });
  offerRestore(simulation, previousTimer, sleep);
}

export async function tapNursingSide(
  simulation: Simulation,
  childId: string,
  side: NursingSide,
): Promise<void> {
  const { model, runtime } = simulation;
  const feed = findOpenTimer(model, 'nursing', childId);
  const runningSide = { side, startAt: model.now };
  const command: Command<Entry> = async (context) =>
    (await toggleNursingSide(context, childId, side)).feed;
  if (!feed) {
    return logEntry(simulation, command, { type: 'nursing', childId, endAt: null, runningSide });
  }
  await runtime.runCommand(command);
  setModelEntry(simulation, {
    ...feed,
    nursingSeconds: getNursingSeconds(feed, model.now),
    runningSide: feed.runningSide?.side === side ? null : runningSide,
  });
}

export async function tapNursingDone(simulation: Simulation, childId: string): Promise<void> {
  const { model, runtime } = simulation;
  const feed = findOpenTimer(model, 'nursing', childId);
  if (!feed) {
    return;
  }
  const { previousTimer } = await runtime.runCommand((context) => endNursing(context, childId));
  const nursingSeconds = getNursingSeconds(feed, model.now);
  const endAt = Math.max(model.now, feed.startAt + nursingSeconds * MS_PER_SECOND);
  setModelEntry(simulation, { ...feed, endAt, nursingSeconds, runningSide: null });
  offerRestore(simulation, previousTimer, feed);
}

function endModelContraction(simulation: Simulation): void {
  const { model } = simulation;
  const contraction = findOpenTimer(model, 'contraction', null);
  if (contraction && model.now - contraction.startAt >= MINIMUM_CONTRACTION_MS) {
    setModelEntry(simulation, { ...contraction, endAt: model.now });
  } else if (contraction) {
    model.entries.delete(contraction.id);
  }
  simulation.undo = null;
}

export async function tapContraction(simulation: Simulation): Promise<void> {
  const { model, runtime } = simulation;
  const contraction = findOpenTimer(model, 'contraction', null);
  if (!contraction) {
    const values = { type: 'contraction', childId: null, endAt: null } as const;
    return logEntry(simulation, (context) => startContraction(context, model.now), values);
  }
  await runtime.runCommand((context) => endContraction(context, contraction.id, model.now));
  endModelContraction(simulation);
}

export async function tapEndSession(simulation: Simulation): Promise<void> {
  await simulation.runtime.runCommand(endSessionAndLeaveLabor);
  endModelContraction(simulation);
}

export async function tapUndo(simulation: Simulation): Promise<void> {
  await simulation.undo?.();
  simulation.undo = null;
}

/** Stops each open timer with the control that a user would tap. */
export async function stopOpenTimers(simulation: Simulation): Promise<void> {
  const openTimers = [...simulation.model.entries.values()].filter(({ endAt }) => endAt === null);
  for (const { type, childId } of openTimers) {
    if (childId === null) {
      await tapContraction(simulation);
    } else {
      await (type === 'sleep' ? tapSleep : tapNursingDone)(simulation, childId);
    }
  }
}
