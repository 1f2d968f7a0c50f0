import { type ReactElement, type ReactNode, useState } from 'react';

import { useNowEachMinute } from '@/components/clock-hooks';
import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { useFormatter } from '@/components/environment';
import { PressableRow, Row } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { type Child, getChildDisplayName } from '@/domain/child';
import { describeEntry, ENTRY_TYPE_LABELS, joinTextParts } from '@/domain/format/entry-text';
import type { RecordList } from '@/domain/merge/merge-preview';

const INITIAL_ENTRY_COUNT = 4;
const ENTRY_COUNT_STEP = 50;

interface RecordRowsProps {
  title: string;
  records: RecordList;
  /** The children that the records belong to. */
  family: readonly Child[];
  /** A control, shown as the first row. */
  children?: ReactNode;
}

/** Names each child and entry in `records`. Renders nothing when there are none. */
export function RecordRows({
  title,
  records,
  family,
  children,
}: RecordRowsProps): ReactElement | null {
  const formatter = useFormatter();
  const now = useNowEachMinute();
  const [visibleEntryCount, setVisibleEntryCount] = useState(INITIAL_ENTRY_COUNT);
  const hiddenEntryCount = records.entries.length - visibleEntryCount;

  function findChildName(childId: string | null): string | null {
    const child = family.find(({ id }) => id === childId);
    return child && family.length > 1 ? getChildDisplayName(child, family) : null;
  }

  if (records.children.length === 0 && records.entries.length === 0) {
    return null;
  }
  return (
    <RowGroup title={title}>
      {children}
      {records.children.map((child) => (
        <Row
          key={child.id}
          label={getChildDisplayName(child, family)}
          description={`Child, born ${formatter.formatDate(child.birthDate, 'longWithYear')}`}
        />
      ))}
      {records.entries.slice(0, visibleEntryCount).map((entry) => (
        <Row
          key={entry.id}
          glyph={ENTRY_GLYPHS[entry.type]}
          tone={entry.type}
          label={joinTextParts([ENTRY_TYPE_LABELS[entry.type], describeEntry(entry, formatter)])}
          description={joinTextParts([
            findChildName(entry.childId),
            formatter.formatDateTime(entry.startAt, now),
          ])}
        />
      ))}
      {hiddenEntryCount > 0 && (
        <PressableRow
          label={`Show more (${hiddenEntryCount.toLocaleString()})`}
          labelColor="accent"
          hasChevron={false}
          onPress={() => setVisibleEntryCount(visibleEntryCount + ENTRY_COUNT_STEP)}
        />
      )}
    </RowGroup>
  );
}
