import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useFormatter } from '@/components/environment';
import type { EntryChanges } from '@/domain/editing/entry-changes';
import { createEntryTemplate, getInitialInstant } from '@/domain/editing/entry-template';
import { ENTRY_TYPES } from '@/domain/entry';
import { useServices } from '@/state/app-context';
import {
  useAppState,
  useChildActivity,
  useChildren,
  useSelectedChild,
} from '@/state/app-state-hooks';

import { EntryEditor } from './entry-editor';
import { UnavailableSheet } from './unavailable-sheet';

type NewEntryParameters = Partial<
  Record<'type' | 'childId' | 'date' | 'medicineName', string | string[]>
>;

/** A missing or repeated parameter counts as empty. */
function getParameterText(parameter: string | string[] | undefined): string {
  return typeof parameter === 'string' ? parameter : '';
}

/** Without a `childId` parameter the entry is for the selected child. */
export function NewEntrySheet(): ReactElement {
  const parameters: NewEntryParameters = useLocalSearchParams();
  const { clock } = useServices();
  const { timeZone } = useFormatter();
  const [openedAt] = useState(clock.getNow);
  const [changes, setChanges] = useState<EntryChanges>({});
  const hasProfile = useAppState(({ profile }) => profile !== null);
  const children = useChildren();
  const selectedChild = useSelectedChild();
  const requestedChildId = changes.childId ?? (parameters.childId || selectedChild?.id);
  const child = children.find(({ id }) => id === requestedChildId);
  const activity = useChildActivity(child?.id ?? null);

  const type = ENTRY_TYPES.find((entryType) => entryType === parameters.type);
  if (!type || !hasProfile) {
    return (
      <UnavailableSheet title="Nothing to add" message="Go back and tap + to choose what to add." />
    );
  }
  const template = createEntryTemplate(type, {
    initialAt: getInitialInstant(getParameterText(parameters.date), openedAt, timeZone),
    childId: child?.id ?? null,
    lastBottleWithAmount: activity?.lastBottleWithAmount ?? null,
    lastPumpWithAmount: activity?.lastPumpWithAmount ?? null,
    medicineName: getParameterText(parameters.medicineName),
  });
  if (!template) {
    const message =
      children.length === 0
        ? 'Add your baby in Settings first, then you can log this.'
        : 'This child is no longer in the app. Go back and tap + to add an entry.';
    return <UnavailableSheet title="No child to log for" message={message} />;
  }
  return <EntryEditor originalEntry={template} changes={changes} onChange={setChanges} />;
}
