import { startAppRuntime } from '@/state/app-runtime';

import type { Simulation } from './simulation';

/** Time passes with the app in the foreground, so nothing is read again. */
export async function advanceClock({ model, services }: Simulation, durationMs: number) {
  model.now += durationMs;
  services.clock.setNow(model.now);
}

/** The user changes the phone's clock and returns to the app. */
export async function changeClock(simulation: Simulation, offsetMs: number): Promise<void> {
  await advanceClock(simulation, offsetMs);
  await simulation.runtime.refreshState();
}

export async function changeTimeZone(simulation: Simulation, timeZone: string): Promise<void> {
  simulation.model.timeZone = timeZone;
  simulation.services.localization.updateSettings({ timeZone });
  await simulation.runtime.refreshState();
}

export async function relaunchApp(simulation: Simulation): Promise<void> {
  await simulation.runtime.close();
  simulation.runtime = await startAppRuntime(simulation.services);
  simulation.undo = null;
}
