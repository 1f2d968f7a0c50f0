import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { changeLaborPattern } from '@/commands/labor/change-pattern';
import { stopPregnancyUpdates } from '@/commands/stage';
import { updateProfile } from '@/commands/update-profile';
import { createChoices } from '@/components/choice-group';
import type { Confirmation } from '@/components/confirmation-context';
import { useFormatter } from '@/components/environment';
import { returnToHome } from '@/components/navigation';
import { PressableRow, Row } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { SegmentedControl } from '@/components/segmented-control';
import { usePerformAction } from '@/components/use-perform-action';
import { useUndoAction } from '@/components/use-undo-action';
import { LABOR_PATTERNS } from '@/domain/contraction-session';
import { describePattern, PATTERN_LABELS } from '@/domain/labor/labor-text';
import { getCurrentDueDate } from '@/domain/pregnancy';
import { isExpecting } from '@/domain/profile';
import { useRunCommand } from '@/state/app-context';
import { useProfile } from '@/state/app-state-hooks';
import { SPACING } from '@/theme/spacing';

import { StageRow } from './stage-row';

export function PregnancySection(): ReactElement {
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const createUndoAction = useUndoAction();
  const { formatDate } = useFormatter();
  const profile = useProfile();
  const dueDate = getCurrentDueDate(profile);

  function resumeUpdates(): Promise<unknown> {
    const changes = { stage: 'pregnancy', dueDate, selectedChildId: null } as const;
    return runCommand((context) => updateProfile(context, changes));
  }

  async function stopUpdates(): Promise<Confirmation> {
    await runCommand(stopPregnancyUpdates);
    returnToHome();
    return {
      kind: 'information',
      message: 'Updates are off. Your entries are kept.',
      actions: [createUndoAction(resumeUpdates)],
    };
  }

  return (
    <RowGroup title="Pregnancy and labor">
      <StageRow />
      <PressableRow
        label={dueDate === null ? 'Add a pregnancy' : 'Due date'}
        value={dueDate === null ? undefined : formatDate(dueDate, 'longWithYear')}
        onPress={() => router.navigate('/due-date')}
      />
      <Row label="Contraction pattern" description={describePattern(profile.pattern)}>
        <View style={styles.patternControl}>
          <SegmentedControl
            label="Contraction pattern"
            choices={createChoices(LABOR_PATTERNS, PATTERN_LABELS)}
            value={profile.pattern}
            onChange={(pattern) =>
              performAction(() => runCommand((context) => changeLaborPattern(context, pattern)))
            }
          />
        </View>
      </Row>
      <PressableRow
        label="Number to call"
        value={profile.careProviderPhoneNumber ?? 'Add'}
        onPress={() => router.navigate('/care-provider-number')}
      />
      <PressableRow label="Baby is here" onPress={() => router.navigate('/baby-is-here')} />
      {isExpecting(profile) && (
        <PressableRow
          label="Stop pregnancy updates"
          labelColor="textMuted"
          hasChevron={false}
          onPress={() => performAction(stopUpdates)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  patternControl: { width: '100%', paddingVertical: SPACING.xs },
});
