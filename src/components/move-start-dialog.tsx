import type { ReactElement } from 'react';

import { MS_PER_MINUTE } from '@/domain/duration';
import type { Tone } from '@/theme/colors';

import { TimeDialog } from './time-dialog';

const QUICK_OFFSETS_MINUTES = [5, 15, 30];

interface MoveStartDialogProps {
  title: string;
  startAt: number;
  tone: Tone;
  /** Stores the new start. A `ValidationError` is shown at the time field. */
  onMove: (startAt: number) => Promise<unknown>;
  onClose: () => void;
}

/** Moves the start of a running timer by a quick choice or to a picked time. */
export function MoveStartDialog({
  title,
  startAt,
  tone,
  onMove,
  onClose,
}: MoveStartDialogProps): ReactElement {
  return (
    <TimeDialog
      title={title}
      message="Move the start earlier, or choose a time."
      fieldLabel="Start"
      initialInstant={startAt}
      quickChoices={QUICK_OFFSETS_MINUTES.map((minutes) => ({
        label: `${minutes} min`,
        accessibilityLabel: `${minutes} min earlier`,
        instant: startAt - minutes * MS_PER_MINUTE,
      }))}
      tone={tone}
      onSave={onMove}
      onClose={onClose}
    />
  );
}
