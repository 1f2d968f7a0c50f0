import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadErrorState } from '@/components/empty-state';
import { Sheet } from '@/components/sheet';
import type { Database } from '@/database/database';
import type { EntryChanges } from '@/domain/editing/entry-changes';
import type { Entry } from '@/domain/entry';
import { useLiveQuery } from '@/state/use-live-query';

import { EntryEditor } from './entry-editor';
import { UnavailableSheet } from './unavailable-sheet';

function StoredEntrySheet({ id }: { id: string }): ReactElement {
  const query = useLiveQuery(
    useCallback((database: Database) => database.entries.findById(id), [id]),
  );
  const [changes, setChanges] = useState<EntryChanges>({});
  // The form stays open, with its input, when a later read fails or its own Delete has committed.
  const [lastReadEntry, setLastReadEntry] = useState<Entry | null>(null);
  if (query.status === 'ready' && query.data !== null && query.data !== lastReadEntry) {
    setLastReadEntry(query.data);
  }

  if (lastReadEntry) {
    return <EntryEditor originalEntry={lastReadEntry} changes={changes} onChange={setChanges} />;
  }
  switch (query.status) {
    case 'loading':
      return <View aria-busy style={styles.placeholder} />;
    case 'error':
      return (
        <Sheet title="Edit entry">
          <ReadErrorState onRetry={query.retry} />
        </Sheet>
      );
    case 'ready':
      return <UnavailableSheet title="Entry not found" message="It may have been deleted." />;
  }
}

export function EditEntrySheet(): ReactElement {
  const { id } = useLocalSearchParams();
  const entryId = typeof id === 'string' ? id : '';
  return <StoredEntrySheet key={entryId} id={entryId} />;
}

const styles = StyleSheet.create({
  // Close to a form's height, so that the sheet does not visibly grow when the entry has been read.
  placeholder: { height: 480 },
});
