import IconTrash from '@tabler/icons-react-native/IconTrash';
import { type ReactElement, useState } from 'react';

import { useNowEachMinute } from '@/components/clock-hooks';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { useFormatter } from '@/components/environment';
import { IconButton } from '@/components/icon-button';
import type { Entry } from '@/domain/entry';
import { describeEntry, ENTRY_TYPE_LABELS, joinTextParts } from '@/domain/format/entry-text';

import { useEntryChild } from './use-entry-child';

interface DeleteEntryButtonProps {
  entry: Entry;
  onConfirm: () => void;
}

export function DeleteEntryButton({ entry, onConfirm }: DeleteEntryButtonProps): ReactElement {
  const formatter = useFormatter();
  const now = useNowEachMinute();
  const child = useEntryChild(entry);
  const [isConfirming, setIsConfirming] = useState(false);
  const childAndTime = joinTextParts([
    child?.displayName ?? null,
    formatter.formatDateTime(entry.startAt, now),
  ]);
  return (
    <>
      <IconButton label="Delete entry" glyph={IconTrash} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete this ${ENTRY_TYPE_LABELS[entry.type].toLowerCase()} entry?`}
          message={`${childAndTime}\n${describeEntry(entry, formatter)}`}
          confirmLabel="Delete"
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
