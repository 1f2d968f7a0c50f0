import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';

interface UndoImportDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function UndoImportDialog(props: UndoImportDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Undo this import?"
      message="Its entries are removed, even ones you’ve edited since. Everything you logged yourself stays, and you can import the files again."
      confirmLabel="Remove entries"
      cancelLabel="Keep them"
      {...props}
    />
  );
}
