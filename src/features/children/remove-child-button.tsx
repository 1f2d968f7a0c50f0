import IconTrash from '@tabler/icons-react-native/IconTrash';
import { type ReactElement, useCallback, useState } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconButton } from '@/components/icon-button';
import type { Database } from '@/database/database';
import { useLiveQuery } from '@/state/use-live-query';

interface RemoveChildButtonProps {
  childId: string;
  displayName: string;
  onRemove: () => void;
}

function describeEntries(entryCount: number | null): string {
  if (entryCount === null) {
    return 'All their entries are deleted too.';
  }
  if (entryCount === 0) {
    return 'They have no entries.';
  }
  return entryCount === 1
    ? 'Their only entry is deleted too.'
    : `Their ${entryCount} entries are deleted too.`;
}

export function RemoveChildButton({
  childId,
  displayName,
  onRemove,
}: RemoveChildButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const countQuery = useLiveQuery(
    useCallback((database: Database) => database.entries.count({ childIds: [childId] }), [childId]),
  );
  const entryCount = countQuery.status === 'ready' ? countQuery.data : null;
  return (
    <>
      <IconButton label="Remove child" glyph={IconTrash} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${displayName}?`}
          message={`${describeEntries(entryCount)} This can’t be undone without a backup file.`}
          confirmLabel="Remove"
          onConfirm={() => {
            setIsConfirming(false);
            onRemove();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
