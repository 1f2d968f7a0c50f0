import type { Command } from '@/commands/command-runner';
import type { Entry } from '@/domain/entry';
import { ValidationError } from '@/domain/validation';
import type { AppRuntime, RuntimeServices } from '@/state/app-runtime';

import type { FakeClock } from '../fake-clock';
import type { FakeLocalization } from '../fake-localization';
import type { Model, ModelEntry } from './model';

/** The app and its model. Each step changes both. */
export interface Simulation {
  model: Model;
  runtime: AppRuntime;
  services: RuntimeServices & { clock: FakeClock; localization: FakeLocalization };
  /** The Undo button of the latest confirmation. */
  undo: (() => Promise<void>) | null;
}

export function setModelEntry({ model }: Simulation, entry: ModelEntry): void {
  model.entries.set(entry.id, entry);
}

/** Adds an entry at the model's time. Only its id comes from the app's result. */
export function addModelEntry(
  simulation: Simulation,
  { id }: Pick<Entry, 'id'>,
  values: Pick<ModelEntry, 'type' | 'childId'> & Partial<ModelEntry>,
): void {
  const { now } = simulation.model;
  const emptyValues = { note: null, amountMl: 0, kind: null, nursingSeconds: 0, runningSide: null };
  setModelEntry(simulation, { id, startAt: now, endAt: now, ...emptyValues, ...values });
}

export async function expectRefusal(
  { runtime }: Simulation,
  command: Command<unknown>,
): Promise<void> {
  await expect(runtime.runCommand(command)).rejects.toThrow(ValidationError);
}
