import { type ReactElement, useState } from 'react';

import { useNowEachMinute } from '@/components/clock-hooks';
import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { useFormatter } from '@/components/environment';
import { FormSheet } from '@/components/form-sheet';
import type { SubmissionResult } from '@/components/use-submission';
import { applyEntryChanges } from '@/domain/editing/apply-changes';
import type { EntryChanges } from '@/domain/editing/entry-changes';
import { isEntryTemplate } from '@/domain/editing/entry-template';
import { isYoungInfantFever } from '@/domain/editing/fever';
import { validateEntryChanges } from '@/domain/editing/validate-changes';
import type { Entry, TemperatureReading } from '@/domain/entry';
import { ENTRY_TYPE_LABELS } from '@/domain/format/entry-text';
import { ValidationError, type ValidationIssue } from '@/domain/validation';

import { DeleteEntryButton } from './delete-entry-button';
import type { EntryFormState } from './entry-form-state';
import { FeverSheet } from './fever-sheet';
import { ChildField } from './fields/common-fields';
import { DiaperKindButtons } from './forms/diaper-kind-buttons';
import { EntryForm } from './forms/entry-form';
import { describeIssue } from './issue-text';
import { useEntryChild } from './use-entry-child';
import { useEntryWrites } from './use-entry-writes';

interface EntryEditorProps {
  /** The stored entry or a template. Fields without a change follow it when it changes. */
  originalEntry: Entry;
  changes: EntryChanges;
  onChange: (changes: EntryChanges) => void;
}

/** The sheet that adds or edits an entry of any type. */
export function EntryEditor({ originalEntry, changes, onChange }: EntryEditorProps): ReactElement {
  const formatter = useFormatter();
  const now = useNowEachMinute();
  const { saveEntry, removeEntry } = useEntryWrites();
  const [hasSaveBeenRefused, setHasSaveBeenRefused] = useState(false);
  // A conflict with another timer is found only by the command.
  const [commandIssues, setCommandIssues] = useState<readonly ValidationIssue[]>([]);
  const [savedFever, setSavedFever] = useState<TemperatureReading | null>(null);

  const entry = applyEntryChanges(originalEntry, changes, now);
  const child = useEntryChild(entry);
  const isNew = isEntryTemplate(originalEntry);
  const hasChanges = Object.values(changes).some((value) => value !== undefined);
  const issues = hasSaveBeenRefused
    ? [...validateEntryChanges(originalEntry, changes, now), ...commandIssues]
    : [];

  const form: EntryFormState = {
    originalEntry,
    changes,
    addChanges(newChanges) {
      setCommandIssues([]);
      onChange({ ...changes, ...newChanges });
    },
    getError(...fields) {
      const issue = issues.find(({ field }) => fields.some((name) => name === field));
      return issue ? describeIssue(issue, entry.type, formatter) : null;
    },
  };

  async function saveChanges(finalChanges: EntryChanges): Promise<SubmissionResult> {
    if (!isNew && !hasChanges) {
      return 'saved';
    }
    try {
      const savedEntry = await saveEntry(originalEntry, finalChanges);
      const isFever =
        savedEntry.type === 'temperature' &&
        child !== null &&
        isYoungInfantFever(savedEntry, child, formatter.timeZone);
      setSavedFever(isFever ? savedEntry : null);
      return 'saved';
    } catch (error) {
      if (!(error instanceof ValidationError)) {
        throw error;
      }
      setHasSaveBeenRefused(true);
      setCommandIssues(error.issues);
      return 'invalid';
    }
  }

  async function deleteOriginalEntry(): Promise<SubmissionResult> {
    await removeEntry(originalEntry);
    return 'saved';
  }

  if (savedFever) {
    return <FeverSheet reading={savedFever} />;
  }
  return (
    <FormSheet
      title={ENTRY_TYPE_LABELS[entry.type]}
      subtitle={child?.displayName}
      glyph={ENTRY_GLYPHS[entry.type]}
      tone={entry.type}
      renderSaveControls={
        isNew && entry.type === 'diaper'
          ? (submitForm) => (
              <DiaperKindButtons
                selectedKind={null}
                onPress={(kind) => submitForm(() => saveChanges({ ...changes, kind }))}
              />
            )
          : undefined
      }
      hasUnsavedChanges={hasChanges}
      hasFieldErrors={issues.length > 0}
      onSave={() => saveChanges(changes)}
      renderHeaderAction={(submitForm) =>
        !isNew && (
          <DeleteEntryButton
            entry={originalEntry}
            onConfirm={() => submitForm(deleteOriginalEntry)}
          />
        )
      }
    >
      <ChildField entry={entry} form={form} />
      <EntryForm entry={entry} form={form} />
    </FormSheet>
  );
}
