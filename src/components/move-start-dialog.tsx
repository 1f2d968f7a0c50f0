import type { ReactElement } from 'react';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';
import { formatShortDuration } from '@/domain/format/duration-text';
import type { Tone } from '@/theme/colors';

import { TimeDialog } from './time-dialog';

export const QUICK_OFFSETS_MINUTES = [5, 15, 30];

interface MoveStartDialogProps {
  title: string;
  startAt: number;
  tone: Tone;
  /** Quick choices under one minute, shown before the usual ones. */
  shortOffsetsSeconds?: readonly number[];
  /** Stores the new start. A `ValidationError` is shown at the time field. */
  onMove: (startAt: number) => Promise<unknown>;
  onClose: () => void;
}

/** Moves the start of a running timer by a quick choice or to a picked time. */
export function MoveStartDialog({
  title,
  startAt,
  tone,
  shortOffsetsSeconds = [],
  onMove,
  onClose,
}: MoveStartDialogProps): ReactElement {
  const quickOffsetsMs = [
    ...shortOffsetsSeconds.map((seconds) => seconds * MS_PER_SECOND),
    ...QUICK_OFFSETS_MINUTES.map((minutes) => minutes * MS_PER_MINUTE),
  ];
  return (
    <TimeDialog
      title={title}
      message="Move the start earlier, or choose a time."
      fieldLabel="Start"
      initialInstant={startAt}
      quickChoices={quickOffsetsMs.map((offsetMs) => ({
        label: formatShortDuration(offsetMs),
        accessibilityLabel: `${formatShortDuration(offsetMs)} earlier`,
        instant: startAt - offsetMs,
      }))}
      tone={tone}
      onSave={onMove}
      onClose={onClose}
    />
  );
}
