import fc from 'fast-check';

import { MS_PER_HOUR } from '@/domain/duration';
import { startAppRuntime } from '@/state/app-runtime';

import { createProfile } from '../factories';
import { createTwinsData } from '../newborn-data';
import { createRuntimeServices } from '../temporary-runtime';
import { checkInvariants } from './invariants';
import type { Simulation } from './simulation';
import { type Step, stepArbitrary, TRANSITIONS } from './step-arbitraries';
import { stopOpenTimers } from './tap-steps';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 20);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIME_LIMIT_MS = RUN_COUNT * 20_000;

/** A time zone, and an instant up to 30 hours before one of its transitions. */
const startArbitrary = fc
  .tuple(fc.constantFrom(...TRANSITIONS), fc.nat(30))
  .map(([[timeZone, transition], hourCount]) => ({
    timeZone,
    now: Date.parse(transition) - hourCount * MS_PER_HOUR,
  }));

/** The family has twins and a new pregnancy, so that every kind of timer can run at once. */
async function startSimulation(now: number, timeZone: string): Promise<Simulation> {
  const profile = createProfile({ stage: 'pregnancy' });
  const services = await createRuntimeServices({ ...createTwinsData(), profile });
  services.clock.setNow(now);
  services.localization.updateSettings({ timeZone });
  const runtime = await startAppRuntime(services);
  return { model: { entries: new Map(), now, timeZone }, runtime, services, undo: null };
}

async function runSteps(start: { now: number; timeZone: string }, steps: Step[]): Promise<void> {
  const simulation = await startSimulation(start.now, start.timeZone);
  try {
    for (const step of steps) {
      await step.run(simulation);
      await checkInvariants(simulation);
    }
    await stopOpenTimers(simulation);
    await checkInvariants(simulation);
    expect(await simulation.runtime.database.entries.findOpenTimers()).toEqual([]);
  } finally {
    await simulation.runtime.close();
  }
}

describe('random use of the app', () => {
  it(
    'keeps the database, Home, History, Insights, the report and the CSV equal to the model',
    async () => {
      const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 100, size: 'max' });

      await fc.assert(fc.asyncProperty(startArbitrary, stepsArbitrary, runSteps), {
        numRuns: RUN_COUNT,
        seed: SEED,
        // Ends a long shrinking phase with the smallest counterexample so far, before Jest's timeout.
        interruptAfterTimeLimit: TIME_LIMIT_MS,
        markInterruptAsFailure: true,
      });
    },
    2 * TIME_LIMIT_MS,
  );
});
