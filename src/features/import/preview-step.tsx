import type { ReactElement, ReactNode } from 'react';

import type { ImportPlan } from '@/commands/import/plan-import';
import { Button } from '@/components/button';
import { useFormatter } from '@/components/environment';
import { Row } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { SummaryCard } from '@/components/step-flow/summary-card';
import { ValueRow } from '@/components/value-row';
import { getChildDisplayName } from '@/domain/child';
import { formatEntryCount } from '@/domain/format/count-text';
import { ENTRY_TYPE_LABELS, joinTextParts } from '@/domain/format/entry-text';
import { IMPORT_SOURCE_LABELS } from '@/file-formats/import/import-text';
import { useChildren } from '@/state/app-state-hooks';

import { groupItems } from './group-items';
import { formatStartRange, NOTICE_TEXTS, SKIP_REASON_TEXTS } from './import-screen-text';
import { RowListDisclosure } from './row-list-disclosure';

function PreviewSummary({ plan }: { plan: ImportPlan }): ReactElement {
  const formatter = useFormatter();
  const { source, startRange, newEntries } = plan;
  return (
    <SummaryCard
      source={`From ${IMPORT_SOURCE_LABELS[source]}`}
      title={newEntries.length === 0 ? 'Nothing to add' : formatEntryCount(newEntries.length)}
      message={
        startRange
          ? formatStartRange(startRange, formatter)
          : 'This export has no entries that can be imported.'
      }
      addedEntries={newEntries.map(({ draft }) => draft)}
    />
  );
}

function OwnerRows({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { formatDate } = useFormatter();
  const storedChildren = useChildren();
  const targets = plan.children.filter(({ newEntryCount }) => newEntryCount > 0);
  const allChildren = [
    ...storedChildren,
    ...targets.filter(({ isNew }) => isNew).map(({ child }) => child),
  ];
  const parentEntries = plan.newEntries.filter(({ draft }) => draft.childId === null);
  const parentTypes = [...new Set(parentEntries.map(({ draft }) => draft.type))];
  if (plan.newEntries.length === 0) {
    return null;
  }
  return (
    <RowGroup title="Added for">
      {targets.map(({ child, isNew, newEntryCount }) => (
        <ValueRow
          key={child.id}
          label={getChildDisplayName(child, allChildren)}
          description={`${isNew ? 'New child, born' : 'Born'} ${formatDate(child.birthDate, 'shortWithYear')}`}
          value={newEntryCount.toLocaleString()}
        />
      ))}
      {parentEntries.length > 0 && (
        <ValueRow
          label="You"
          description={joinTextParts(parentTypes.map((type) => ENTRY_TYPE_LABELS[type]))}
          value={parentEntries.length.toLocaleString()}
        />
      )}
    </RowGroup>
  );
}

function DuplicateRows({
  plan: { duplicateCount, deletedCount },
}: {
  plan: ImportPlan;
}): ReactElement | null {
  if (duplicateCount + deletedCount === 0) {
    return null;
  }
  return (
    <RowGroup title="Not added twice">
      {duplicateCount > 0 && (
        <ValueRow
          label="Already here"
          description="On this phone or in another file."
          value={duplicateCount.toLocaleString()}
        />
      )}
      {deletedCount > 0 && (
        <ValueRow
          label="Deleted earlier"
          description="What you deleted stays deleted."
          value={deletedCount.toLocaleString()}
        />
      )}
    </RowGroup>
  );
}

function SkippedRows({
  plan: { skippedRows, rowCount, ignoredFileNames },
}: {
  plan: ImportPlan;
}): ReactElement | null {
  if (skippedRows.length + ignoredFileNames.length === 0) {
    return null;
  }
  const groups = [...groupItems(skippedRows, ({ reason }) => reason)].sort(
    ([, first], [, second]) => second.length - first.length,
  );
  return (
    <RowGroup
      title={`Skipped: ${skippedRows.length.toLocaleString()} of ${rowCount.toLocaleString()} rows`}
    >
      {groups.map(([reason, rows]) => (
        <RowListDisclosure key={reason} {...SKIP_REASON_TEXTS[reason]} rows={rows} />
      ))}
      {ignoredFileNames.length > 0 && (
        <Row label="Files with nothing to import" description={ignoredFileNames.join(', ')} />
      )}
    </RowGroup>
  );
}

function NoticeRows({ plan: { notices, newEntries } }: { plan: ImportPlan }): ReactElement | null {
  if (notices.length === 0 || newEntries.length === 0) {
    return null;
  }
  return (
    <RowGroup title="Good to know">
      {[...groupItems(notices, ({ code }) => code)].map(([code, rows]) => (
        <RowListDisclosure key={code} {...NOTICE_TEXTS[code]} rows={rows} />
      ))}
    </RowGroup>
  );
}

interface PreviewStepProps {
  header: ReactNode;
  plan: ImportPlan;
  onImport: () => void;
  onChooseFiles: () => void;
}

export function PreviewStep({
  header,
  plan,
  onImport,
  onChooseFiles,
}: PreviewStepProps): ReactElement {
  const footer =
    plan.newEntries.length === 0 ? (
      <Button label="Choose other files" onPress={onChooseFiles} />
    ) : (
      <Button label={`Import ${formatEntryCount(plan.newEntries.length)}`} onPress={onImport} />
    );
  return (
    <Screen header={header} footer={footer}>
      <PreviewSummary plan={plan} />
      <OwnerRows plan={plan} />
      <DuplicateRows plan={plan} />
      <SkippedRows plan={plan} />
      <NoticeRows plan={plan} />
    </Screen>
  );
}
