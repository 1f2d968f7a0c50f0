import { useToday } from '@/components/clock-hooks';
import type { ContractionSession } from '@/domain/contraction-session';
import type { SummarySnapshot } from '@/domain/labor/labor-text';
import { getPregnancyProgress } from '@/domain/pregnancy';
import { useAppState, useProfile } from '@/state/app-state-hooks';

export interface LaborState extends Omit<SummarySnapshot, 'now'> {
  session: ContractionSession | null;
}

/** Returns the current session and everything but the time that the labor rules need. */
export function useLaborState(): LaborState {
  const session = useAppState((state) => state.currentSession);
  const contractions = useAppState((state) => state.contractions);
  const { dueDate, pattern } = useProfile();
  const today = useToday();
  return {
    session,
    contractions,
    pattern: session?.pattern ?? pattern,
    watersBrokeAt: session?.watersBrokeAt ?? null,
    hospitalArrivalAt: session?.endedAt ?? null,
    pregnancyProgress: dueDate === null ? null : getPregnancyProgress(dueDate, today),
  };
}
