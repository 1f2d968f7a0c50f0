import IconMoodKid from '@tabler/icons-react-native/IconMoodKid';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { addChild, removeChild, updateChild } from '@/commands/children';
import { ChildFields, parseChildFormValues } from '@/components/child-fields';
import { useToday } from '@/components/clock-hooks';
import { FormSheet } from '@/components/form-sheet';
import type { SubmissionResult } from '@/components/use-submission';
import { getChildDisplayName } from '@/domain/child';
import { validateChild } from '@/domain/child-validation';
import { useRunCommand } from '@/state/app-context';
import { useChildren } from '@/state/app-state-hooks';

import { RemoveChildButton } from './remove-child-button';

/** Edits the child with the route's `id`, or adds a child when there is none. */
export function ChildSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const runCommand = useRunCommand();
  const children = useChildren();
  const today = useToday();
  // Read once, so that the sheet keeps its content while it closes after a removal.
  const [child] = useState(() => children.find((candidate) => candidate.id === id));
  const initialValues = { name: child?.name ?? '', birthDate: child?.birthDate ?? today };
  const [values, setValues] = useState(initialValues);
  const details = parseChildFormValues(values);
  const issues = validateChild(details, today);

  async function saveChild(): Promise<SubmissionResult> {
    if (issues.length > 0) {
      return 'invalid';
    }
    if (child) {
      await runCommand((context) => updateChild(context, child.id, details));
    } else {
      await runCommand((context) => addChild(context, details));
    }
    return 'saved';
  }

  async function deleteChild(childId: string): Promise<SubmissionResult> {
    await runCommand((context) => removeChild(context, childId));
    return 'saved';
  }

  return (
    <FormSheet
      title={child ? 'Edit child' : 'Add a child'}
      glyph={IconMoodKid}
      tone="bottle"
      hasUnsavedChanges={
        values.name !== initialValues.name || values.birthDate !== initialValues.birthDate
      }
      hasFieldErrors={issues.length > 0}
      onSave={saveChild}
      renderHeaderAction={(submitForm) =>
        child && (
          <RemoveChildButton
            childId={child.id}
            displayName={getChildDisplayName(child, children)}
            onRemove={() => submitForm(() => deleteChild(child.id))}
          />
        )
      }
    >
      <ChildFields values={values} onChange={setValues} issues={issues} />
    </FormSheet>
  );
}
