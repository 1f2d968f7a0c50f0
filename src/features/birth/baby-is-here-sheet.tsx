import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconSunrise from '@tabler/icons-react-native/IconSunrise';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { recordBirth } from '@/commands/birth';
import { Button } from '@/components/button';
import { ChildFields, type ChildFormValues, parseChildFormValues } from '@/components/child-fields';
import { useToday } from '@/components/clock-hooks';
import { FormSheet } from '@/components/form-sheet';
import { returnToHome } from '@/components/navigation';
import type { SubmissionResult } from '@/components/use-submission';
import { validateChild } from '@/domain/child-validation';
import { useRunCommand, useServices } from '@/state/app-context';

interface BabyForm extends ChildFormValues {
  id: string;
}

export function BabyIsHereSheet(): ReactElement {
  const runCommand = useRunCommand();
  const { createId } = useServices();
  const today = useToday();
  const [forms, setForms] = useState<BabyForm[]>(() => [
    { id: createId(), name: '', birthDate: today },
  ]);
  const hasSeveralBabies = forms.length > 1;
  const drafts = forms.map((form) => ({ id: form.id, ...parseChildFormValues(form) }));
  const hasFieldErrors = drafts.some((draft) => validateChild(draft, today).length > 0);

  function addBaby(): void {
    setForms([...forms, { id: createId(), name: '', birthDate: forms.at(-1)?.birthDate ?? today }]);
  }

  function changeBaby(id: string, values: ChildFormValues): void {
    setForms(forms.map((form) => (form.id === id ? { ...form, ...values } : form)));
  }

  function removeBaby(id: string): void {
    setForms(forms.filter((form) => form.id !== id));
  }

  async function saveBabies(): Promise<SubmissionResult> {
    if (hasFieldErrors) {
      return 'invalid';
    }
    await runCommand((context) => recordBirth(context, drafts));
    return 'saved';
  }

  return (
    <FormSheet
      title="Baby is here"
      subtitle="Congratulations. A name can wait."
      glyph={IconSunrise}
      tone="contraction"
      hasUnsavedChanges={forms.some(({ name, birthDate }) => name !== '' || birthDate !== today)}
      hasFieldErrors={hasFieldErrors}
      onSave={saveBabies}
      onSaved={returnToHome}
    >
      {forms.map((form, index) => (
        <View key={form.id}>
          <ChildFields
            title={hasSeveralBabies ? `Baby ${index + 1}` : undefined}
            values={form}
            issues={validateChild(parseChildFormValues(form), today)}
            onChange={(values) => changeBaby(form.id, values)}
          />
          {index > 0 && (
            <Button
              label={`Remove baby ${index + 1}`}
              variant="plain"
              size="compact"
              onPress={() => removeBaby(form.id)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
      <Button
        label="Add another baby"
        variant="neutral"
        size="compact"
        glyph={IconPlus}
        onPress={addBaby}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-end' },
});
