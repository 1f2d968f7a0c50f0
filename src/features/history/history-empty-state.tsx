import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useFormatter } from '@/components/environment';
import type { IsoDate } from '@/domain/calendar';
import type { EntryType } from '@/domain/entry';

interface EmptyText {
  title: string;
  message: string;
  action: string;
}

const EMPTY_TEXTS: Record<EntryType | 'all', EmptyText> = {
  all: {
    title: 'Nothing logged yet',
    message: 'What you log will be here, day by day.',
    action: 'Add a past entry',
  },
  nursing: {
    title: 'No nursing yet',
    message: 'Tap Left or Right on Home to time a feed.',
    action: 'Add a past feed',
  },
  bottle: {
    title: 'No bottles yet',
    message: 'Tap Bottle on Home to log one.',
    action: 'Add a bottle',
  },
  sleep: {
    title: 'No sleep logged yet',
    message: 'Tap Sleep on Home to time a nap.',
    action: 'Add a past sleep',
  },
  diaper: {
    title: 'No diapers yet',
    message: 'Tap Wet, Dirty or Both on Home after a change.',
    action: 'Add a diaper',
  },
  pump: {
    title: 'No pumping yet',
    message: 'Tap Pump on Home to log a session.',
    action: 'Add a pumping session',
  },
  growth: {
    title: 'No measurements yet',
    message: 'Keep weight, length and head size from each visit.',
    action: 'Add a measurement',
  },
  medicine: {
    title: 'No medicine yet',
    message: 'Log medicine and vitamins to see when each was last given.',
    action: 'Add a dose',
  },
  temperature: {
    title: 'No temperatures yet',
    message: 'Readings you log will be here for the doctor to see.',
    action: 'Add a temperature',
  },
  contraction: {
    title: 'No contractions yet',
    message: 'Contractions you time will be here.',
    action: 'Add a contraction',
  },
};

export function NoEntriesState({ type }: { type: EntryType | null }): ReactElement {
  const { title, message, action } = EMPTY_TEXTS[type ?? 'all'];

  function openForm(): void {
    router.push(type === null ? '/add-entry' : { pathname: '/new-entry', params: { type } });
  }

  return (
    <EmptyState title={title} message={message} sceneVariant={type === 'sleep' ? 'night' : 'dawn'}>
      <Button
        label={action}
        variant="tinted"
        tone={type ?? 'accent'}
        size="compact"
        onPress={openForm}
      />
    </EmptyState>
  );
}

interface BeforeFirstDayStateProps {
  firstDate: IsoDate;
  onJump: (date: IsoDate) => void;
}

export function BeforeFirstDayState({ firstDate, onJump }: BeforeFirstDayStateProps): ReactElement {
  const { formatDate } = useFormatter();
  return (
    <EmptyState
      title="Nothing that far back"
      message={`These entries begin on ${formatDate(firstDate, 'longWithYear')}.`}
    >
      <Button
        label="Show the first day"
        variant="tinted"
        size="compact"
        onPress={() => onJump(firstDate)}
      />
    </EmptyState>
  );
}
