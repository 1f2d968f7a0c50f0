import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { HomeRedirect } from '@/components/home-redirect';
import { returnToHome } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { NURSING_SIDES } from '@/domain/entry';
import { describeSideOrder } from '@/domain/newborn/home-text';
import { useChildActivity, useSelectedChild } from '@/state/app-state-hooks';
import { SPACING } from '@/theme/spacing';

import { openNewEntrySheet } from '../routes';
import { TimerPrompt } from '../timers/timer-prompt';
import { TimerQuestionDialog } from '../timers/timer-question-dialog';
import { useTimerControls } from '../timers/use-timer-controls';
import { NursingDial } from './nursing-dial';
import { NursingHeader } from './nursing-header';
import { SideTile } from './side-tile';

/** Shows the child in the `childId` parameter, or the selected child when that is missing or unknown. */
export function NursingScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ childId?: string }>();
  const requestedActivity = useChildActivity(parameters.childId ?? null);
  const selectedActivity = useChildActivity(useSelectedChild()?.id ?? null);
  const controls = useTimerControls({ onNursingEnded: returnToHome });
  const scrollViewRef = useRef<ScrollView>(null);
  const activity = requestedActivity ?? selectedActivity;
  if (!activity) {
    return <HomeRedirect />;
  }
  const { childId, openNursing, lastCompletedNursing } = activity;
  const lastSideOrder = lastCompletedNursing && describeSideOrder(lastCompletedNursing);

  const footer = (
    <>
      <View key={childId} style={styles.sides}>
        {NURSING_SIDES.map((side) => (
          <SideTile
            key={side}
            activity={activity}
            side={side}
            onPress={() => controls.toggleSide(childId, side)}
          />
        ))}
      </View>
      {openNursing ? (
        <Button label="Done" onPress={() => controls.stopTimer(openNursing)} />
      ) : (
        <Button
          label="Add a past feed"
          variant="neutral"
          onPress={() => openNewEntrySheet('nursing', childId)}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<NursingHeader activity={activity} />}
      footer={footer}
      scrollViewRef={scrollViewRef}
      contentStyle={styles.content}
    >
      <TimerPrompt
        activity={activity}
        scrollViewRef={scrollViewRef}
        onAskForEnd={(timer) => controls.setQuestion({ field: 'endAt', timer })}
      />
      <NursingDial
        feed={openNursing}
        onMoveStart={(timer) => controls.setQuestion({ field: 'startAt', timer })}
      />
      {lastSideOrder !== null && (
        <Text variant="caption" color="textMuted" align="center" maximumScale={1.4}>
          {`Last time: ${lastSideOrder}`}
        </Text>
      )}
      {controls.question && (
        <TimerQuestionDialog
          question={controls.question}
          onClose={() => controls.setQuestion(null)}
          onNursingEnded={returnToHome}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
  sides: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.xs },
});
