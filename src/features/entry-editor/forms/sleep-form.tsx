import type { ReactElement } from 'react';

import { getEffectiveEndAt, type Sleep } from '@/domain/entry';
import { formatDuration } from '@/domain/format/duration-text';

import type { EntryFormProps } from '../entry-form-state';
import { DurationCard, TimerFields } from '../fields/timer-fields';

export function SleepForm({ entry, form }: EntryFormProps<Sleep>): ReactElement {
  return (
    <>
      <DurationCard
        label={entry.endAt === null ? 'Asleep so far' : 'Slept'}
        tone="sleep"
        getText={(now) => formatDuration(getEffectiveEndAt(entry, now) - entry.startAt)}
      />
      <TimerFields entry={entry} form={form} />
    </>
  );
}
