import { type ReactElement, type ReactNode, useState } from 'react';

import type { ImportPlan } from '@/commands/import/plan-import';
import { Button } from '@/components/button';
import { returnToHome } from '@/components/navigation';
import { StatusScreen } from '@/components/status-screen';
import { formatEntryCount } from '@/domain/format/count-text';
import { IMPORT_SOURCE_LABELS } from '@/file-formats/import/import-text';

import { UndoImportDialog } from './undo-import-dialog';

interface DoneStepProps {
  header: ReactNode;
  plan: ImportPlan;
  onUndo: () => void;
}

export function DoneStep({ header, plan, onUndo }: DoneStepProps): ReactElement {
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const footer = (
    <>
      <Button
        label="Undo import"
        variant="plain"
        size="compact"
        onPress={() => setIsConfirmingUndo(true)}
      />
      <Button label="Done" onPress={returnToHome} />
      {isConfirmingUndo && (
        <UndoImportDialog onConfirm={onUndo} onCancel={() => setIsConfirmingUndo(false)} />
      )}
    </>
  );
  return (
    <StatusScreen
      header={header}
      footer={footer}
      title="Your history is here"
      message={`Added ${formatEntryCount(plan.newEntries.length)} from ${IMPORT_SOURCE_LABELS[plan.source]}.`}
    />
  );
}

interface UndoneStepProps {
  header: ReactNode;
  onChooseFiles: () => void;
}

export function UndoneStep({ header, onChooseFiles }: UndoneStepProps): ReactElement {
  const footer = (
    <>
      <Button label="Choose files" variant="plain" size="compact" onPress={onChooseFiles} />
      <Button label="Done" onPress={returnToHome} />
    </>
  );
  return (
    <StatusScreen
      header={header}
      footer={footer}
      title="Import undone"
      message="Its entries are gone. You can import the same files again."
    />
  );
}
