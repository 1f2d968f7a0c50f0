import type { StartRange } from '@/commands/import/start-range';
import { preventBreaksAroundNumbers } from '@/components/line-breaks';
import type { TaskTexts } from '@/components/step-flow/task-step';
import { getLocalDate } from '@/domain/calendar';
import { VOLUME_RANGE_ML } from '@/domain/entry-validation';
import type { Formatter } from '@/domain/format/formatter';
import { ImportRefusalError } from '@/file-formats/import/import-refusal';
import type { NoticeCode, SkipReason } from '@/file-formats/import/import-result';
import { describeRefusal } from '@/file-formats/import/import-text';

export const IMPORT_TASK_TEXTS: TaskTexts = {
  source: 'the files',
  writingTitle: 'Importing',
  writeFailureTitle: 'The import didn’t finish',
  describeRefusal: (error) =>
    error instanceof ImportRefusalError
      ? { title: 'Nothing imported', message: describeRefusal(error.refusal) }
      : null,
};

export const SKIP_REASON_TEXTS: Record<SkipReason, { label: string; description: string }> = {
  'untracked-type': {
    label: 'Not tracked here',
    description: 'This app doesn’t log this kind of entry.',
  },
  'dry-diaper': { label: 'Dry diaper', description: 'Only wet and dirty diapers are counted.' },
  'no-end-time': { label: 'No end time', description: 'The timer was never stopped.' },
  'ends-before-start': {
    label: 'Ends before it starts',
    description: 'Its length is less than zero.',
  },
  'volume-too-large': {
    label: `Over ${VOLUME_RANGE_ML.maximum} ml`,
    description: 'More than one bottle or pump can hold.',
  },
  'out-of-range': {
    label: 'Value out of range',
    description: 'A number is too small or too large.',
  },
  'missing-value': { label: 'Value missing', description: 'The row doesn’t say what was logged.' },
  'text-too-long': {
    label: 'Text too long',
    description: 'A note or name is longer than allowed.',
  },
  'unreadable-time': {
    label: 'Time can’t be read',
    description: 'Its date or time is missing or unclear.',
  },
  'unreadable-value': {
    label: 'Value can’t be read',
    description: 'A cell has something unexpected in it.',
  },
  'extra-cells': {
    label: 'Too many cells',
    description: 'The row doesn’t line up with the columns.',
  },
  'unrecognized-file': {
    label: 'Unknown kind of file',
    description: 'This app doesn’t know its columns.',
  },
  'in-future': { label: 'In the future', description: 'Its time is later than now.' },
};

export const NOTICE_TEXTS: Record<NoticeCode, { label: string; description: string }> = {
  'sides-divided-evenly': {
    label: 'Sides divided evenly',
    description: 'With only a total, each side gets half.',
  },
  'pump-duration-dropped': {
    label: 'Pump without its length',
    description: 'The length was impossible. The amount is kept.',
  },
  'value-dropped': {
    label: 'One value left out',
    description: 'It was out of range. The rest of the row is kept.',
  },
  'unknown-contents': {
    label: 'Formula or breast milk unknown',
    description: 'Only the original file name says which it was.',
  },
};

/** Returns "Nov 14, 2026" or "Nov 14, 2026 – Jan 3, 2027". */
export function formatStartRange({ firstAt, lastAt }: StartRange, formatter: Formatter): string {
  const dates = new Set(
    [firstAt, lastAt].map((instant) => getLocalDate(instant, formatter.timeZone)),
  );
  return [...dates]
    .map((date) => preventBreaksAroundNumbers(formatter.formatDate(date, 'shortWithYear')))
    .join(' – ');
}
