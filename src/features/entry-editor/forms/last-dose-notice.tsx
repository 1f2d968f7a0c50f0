import IconHistory from '@tabler/icons-react-native/IconHistory';
import type { ReactElement } from 'react';

import { useNowEachMinute } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { preventBreaks } from '@/components/line-breaks';
import { Notice } from '@/components/notice';
import { getLocalDate } from '@/domain/calendar';
import { isEntryTemplate } from '@/domain/editing/entry-template';
import { findLastDose, type MedicineHistory } from '@/domain/editing/medicine-history';
import type { MedicineDose } from '@/domain/entry';
import { formatTimeAgo } from '@/domain/format/duration-text';
import { joinTextParts } from '@/domain/format/entry-text';

import { useEntryChild } from '../use-entry-child';

interface LastDoseNoticeProps {
  entry: MedicineDose;
  history: MedicineHistory;
}

export function LastDoseNotice({ entry, history }: LastDoseNoticeProps): ReactElement {
  const formatter = useFormatter();
  const now = useNowEachMinute();
  const childName = useEntryChild(entry)?.displayName ?? 'Baby';
  const isNew = isEntryTemplate(entry);
  const otherDoses = history.doses.filter(({ id }) => id !== entry.id);
  const lastDose = findLastDose(otherDoses, entry.name);

  if (!lastDose) {
    const { truncatedAt } = history;
    const truncatedDate =
      truncatedAt === null ? null : getLocalDate(truncatedAt, formatter.timeZone);
    const period =
      truncatedDate === null
        ? ''
        : ` after ${formatter.formatDate(truncatedDate, 'shortWithYear')}`;
    const message = `No ${isNew ? 'earlier' : 'other'} dose with this name is logged for ${childName}${period}.`;
    return <Notice tone="medicine" glyph={IconHistory} message={message} />;
  }
  const lastDoseText = `${childName} last had ${lastDose.name} ${preventBreaks(formatTimeAgo(lastDose.startAt, now))}`;
  return (
    <Notice
      tone="medicine"
      glyph={IconHistory}
      title={isNew ? lastDoseText : `Apart from this dose, ${lastDoseText}`}
      message={joinTextParts([formatter.formatDateTime(lastDose.startAt, now), lastDose.dose])}
    />
  );
}
