import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { changeLaborPattern } from '@/commands/labor/change-pattern';
import { ChoiceGroup, createChoices } from '@/components/choice-group';
import { ErrorText } from '@/components/error-text';
import { Text } from '@/components/text';
import { useSubmission } from '@/components/use-submission';
import { LABOR_PATTERNS, type LaborPattern } from '@/domain/contraction-session';
import { describePattern, PATTERN_LABELS } from '@/domain/labor/labor-text';
import { useRunCommand } from '@/state/app-context';
import { SPACING } from '@/theme/spacing';

const PATTERN_CHOICES = createChoices(LABOR_PATTERNS, PATTERN_LABELS);

export function PatternChoice({ pattern }: { pattern: LaborPattern }): ReactElement {
  const runCommand = useRunCommand();
  const { status, submitSave } = useSubmission();

  function changePattern(nextPattern: LaborPattern): Promise<void> {
    return submitSave(async () => {
      await runCommand((context) => changeLaborPattern(context, nextPattern));
      return 'saved';
    });
  }

  return (
    <View style={styles.patternChoice}>
      <Text variant="captionBold" color="textMuted" style={styles.caption}>
        Pattern to watch for
      </Text>
      <ChoiceGroup
        label="Pattern to watch for"
        choices={PATTERN_CHOICES}
        value={pattern}
        tone="contraction"
        onChange={changePattern}
      />
      <Text variant="caption" color="textMuted" style={styles.caption}>
        {`${describePattern(pattern)}. Use the one your doctor or midwife gave you.`}
      </Text>
      <ErrorText
        message={status === 'failed' ? 'Couldn’t save. Try again.' : null}
        align="center"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  patternChoice: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  caption: { paddingHorizontal: SPACING.sm },
});
