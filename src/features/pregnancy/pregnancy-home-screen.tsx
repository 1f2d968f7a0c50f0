import type { ReactElement } from 'react';

import { isSessionEmpty } from '@/domain/labor/session-rules';
import { useAppState, useProfile } from '@/state/app-state-hooks';

import type { HomeSlots } from './home-slots';
import { NeutralHome } from './neutral-home';
import { WeeklyHome } from './weekly-home';

export function PregnancyHomeScreen({ sessionCard, switcher }: HomeSlots): ReactElement {
  const { dueDate } = useProfile();
  const hasSession = useAppState(
    ({ currentSession, contractions }) =>
      currentSession !== null && !isSessionEmpty(currentSession, contractions),
  );
  const slots = { sessionCard: hasSession ? sessionCard : null, switcher };
  if (dueDate === null) {
    return <NeutralHome {...slots} />;
  }
  // The key returns the screen to the current week when the due date changes.
  return <WeeklyHome key={dueDate} dueDate={dueDate} {...slots} />;
}
