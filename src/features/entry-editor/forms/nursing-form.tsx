import type { ReactElement } from 'react';

import { ChoiceGroup, createChoices } from '@/components/choice-group';
import { MS_PER_SECOND } from '@/domain/duration';
import { NURSING_SIDES, type NursingFeed } from '@/domain/entry';
import { formatStopwatch } from '@/domain/format/duration-text';
import { getNursingSeconds } from '@/domain/nursing-sides';

import type { EntryFormProps } from '../entry-form-state';
import { NumberCard, NumberCardRow } from '../fields/number-cards';
import { NURSING_SIDE_SCALE } from '../fields/quantity-scales';
import { DurationCard, TimerFields } from '../fields/timer-fields';
import { useQuantityText } from '../fields/use-quantity-text';

const LAST_SIDE_CHOICES = createChoices(NURSING_SIDES, {
  left: 'Ended on left',
  right: 'Ended on right',
});

/** An unused side is shown blank, unless the user has typed the 0. */
function getShownSeconds(seconds: number, typedSeconds: number | null | undefined): number | null {
  if (typedSeconds !== undefined) {
    return typedSeconds;
  }
  return seconds === 0 ? null : seconds;
}

function SideFields({ entry, form }: EntryFormProps<NursingFeed>): ReactElement {
  const leftText = useQuantityText(
    getShownSeconds(entry.leftSeconds, form.changes.leftSeconds),
    NURSING_SIDE_SCALE,
    (leftSeconds) => form.addChanges({ leftSeconds }),
  );
  const rightText = useQuantityText(
    getShownSeconds(entry.rightSeconds, form.changes.rightSeconds),
    NURSING_SIDE_SCALE,
    (rightSeconds) => form.addChanges({ rightSeconds }),
  );
  return (
    <>
      <NumberCardRow error={form.getError('leftSeconds', 'rightSeconds')}>
        <NumberCard label="Left" tone="nursing" {...leftText} />
        <NumberCard label="Right" tone="nursing" {...rightText} />
      </NumberCardRow>
      <ChoiceGroup
        label="Last side"
        tone="nursing"
        choices={LAST_SIDE_CHOICES}
        value={entry.lastSide}
        onChange={(lastSide) => form.addChanges({ lastSide })}
      />
    </>
  );
}

export function NursingForm({ entry, form }: EntryFormProps<NursingFeed>): ReactElement {
  return (
    <>
      {entry.endAt === null ? (
        <DurationCard
          label="This feed so far"
          tone="nursing"
          getText={(now) => formatStopwatch(getNursingSeconds(entry, now) * MS_PER_SECOND)}
        />
      ) : (
        <SideFields entry={entry} form={form} />
      )}
      <TimerFields entry={entry} form={form} />
    </>
  );
}
