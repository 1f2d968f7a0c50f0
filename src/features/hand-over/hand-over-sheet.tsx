import IconMessage from '@tabler/icons-react-native/IconMessage';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { type ReactElement, useCallback } from 'react';

import { Button } from '@/components/button';
import { ChildSwitcher } from '@/components/child-switcher';
import { useNowEachMinute } from '@/components/clock-hooks';
import { ReadErrorState } from '@/components/empty-state';
import { useFormatter } from '@/components/environment';
import { NoChildState } from '@/components/no-child-state';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { usePerformAction } from '@/components/use-perform-action';
import type { Database } from '@/database/database';
import { readMedicineHistory } from '@/database/queries/medicine-history';
import { formatHandOverMessage, getHandOverLines } from '@/domain/checkup/hand-over';
import { type Child, getChildDisplayName } from '@/domain/child';
import { useServices } from '@/state/app-context';
import { useChildActivity, useChildren, useSelectedChild } from '@/state/app-state-hooks';
import { useChildSwitcher } from '@/state/use-child-switcher';
import { useLiveQuery } from '@/state/use-live-query';

import { HandOverRow } from './hand-over-row';

const SHEET_PROPS = { title: 'Hand-over', glyph: IconMessage };

function ChildHandOverSheet({ child }: { child: Child }): ReactElement {
  const { fileSharer } = useServices();
  const formatter = useFormatter();
  const performAction = usePerformAction();
  const now = useNowEachMinute();
  const childName = getChildDisplayName(child, useChildren());
  const activity = useChildActivity(child.id);
  const switcherProps = useChildSwitcher();
  const medicineQuery = useLiveQuery(
    useCallback((database: Database) => readMedicineHistory(database, child.id), [child.id]),
  );
  const lines =
    activity && medicineQuery.status === 'ready'
      ? getHandOverLines(activity, medicineQuery.data.doses, now, formatter)
      : [];

  function shareMessage(): void {
    const message = formatHandOverMessage(childName, lines, now, formatter);
    performAction(() => fileSharer.shareText(message), 'Couldn’t share');
  }

  return (
    <Sheet
      {...SHEET_PROPS}
      subtitle={`For whoever has ${childName} next`}
      footer={
        <Button
          label="Share as text"
          glyph={IconShare2}
          isDisabled={lines.length === 0}
          onPress={shareMessage}
        />
      }
    >
      <ChildSwitcher {...switcherProps} />
      {medicineQuery.status === 'error' ? (
        <ReadErrorState onRetry={medicineQuery.retry} />
      ) : (
        <RowGroup>
          {lines.map((line) => (
            <HandOverRow key={line.label} {...line} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

export function HandOverSheet(): ReactElement {
  const child = useSelectedChild();
  if (!child) {
    return (
      <Sheet {...SHEET_PROPS}>
        <NoChildState />
      </Sheet>
    );
  }
  return <ChildHandOverSheet child={child} />;
}
