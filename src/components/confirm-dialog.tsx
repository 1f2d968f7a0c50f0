import type { ReactElement } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'tinted' : 'primary'}
        tone={isDestructive ? 'danger' : 'accent'}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
    </Dialog>
  );
}
