import IconDots from '@tabler/icons-react-native/IconDots';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import { useKeepAwake } from 'expo-keep-awake';
import { Redirect, router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';

import { moveContractionStart } from '@/commands/labor/time-contraction';
import { Button } from '@/components/button';
import { useClockValue } from '@/components/clock-hooks';
import { useConfirmation } from '@/components/confirmation-context';
import { useEnvironment } from '@/components/environment';
import { HomeRedirect } from '@/components/home-redirect';
import { IconButton } from '@/components/icon-button';
import { MoveStartDialog } from '@/components/move-start-dialog';
import { Screen } from '@/components/screen';
import { BackButton, ScreenHeader } from '@/components/screen-header';
import { usePerformAction } from '@/components/use-perform-action';
import { findOpenContraction, isOverdue } from '@/domain/labor/contractions';
import { useRunCommand } from '@/state/app-context';
import { useAppState } from '@/state/app-state-hooks';

import { ContractionButton } from './contraction-button';
import { IdleSessionNotice } from './idle-session-notice';
import { PatternCard } from './pattern-card';
import { RecentContractions } from './recent-contractions';
import { type MenuStep, SessionMenu } from './session-menu';
import { StillGoingDialog } from './still-going-dialog';
import { TimerDial } from './timer-dial';
import { useContractionActions } from './use-contraction-actions';

const LATE_TAP_OFFSETS_SECONDS = [10, 20, 30];

function KeepAwake(): null {
  // Deactivation rejects when Android has already destroyed the activity, which frees the lock.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function ContractionTimer(): ReactElement {
  const { clock } = useEnvironment();
  const isFocused = useIsFocused();
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const { dismissConfirmation } = useConfirmation();
  const { recordStart, recordEnd } = useContractionActions();
  const contractions = useAppState((state) => state.contractions);
  const openContraction = findOpenContraction(contractions);
  const isOpenTooLong = useClockValue(
    (now) => openContraction !== null && isOverdue(openContraction, now),
  );
  const [menuStep, setMenuStep] = useState<MenuStep | null>(null);
  const [isMovingStart, setIsMovingStart] = useState(false);
  const [continuedContractionId, setContinuedContractionId] = useState<string | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);

  // Adjust opens this screen's dialogs, so a confirmation must not outlive the screen.
  useEffect(() => dismissConfirmation, [dismissConfirmation]);

  function openMoveStartDialog(): void {
    setIsMovingStart(true);
  }

  function toggleContraction(): void {
    const tappedAt = clock.getNow();
    setIsMovingStart(false);
    // The ring and any new call notice are above the list.
    scrollViewRef.current?.scrollTo({ y: 0 });
    if (!openContraction) {
      performAction(() => recordStart(tappedAt, openMoveStartDialog));
    } else if (isOverdue(openContraction, tappedAt)) {
      setContinuedContractionId(null);
    } else {
      performAction(() => recordEnd(openContraction, tappedAt));
    }
  }

  function renderDialog(): ReactElement | null {
    if (menuStep) {
      return <SessionMenu step={menuStep} onStepChange={setMenuStep} />;
    }
    if (!openContraction) {
      return null;
    }
    const { id, startAt } = openContraction;
    if (isMovingStart) {
      return (
        <MoveStartDialog
          title="When did it begin?"
          startAt={startAt}
          tone="contraction"
          shortOffsetsSeconds={LATE_TAP_OFFSETS_SECONDS}
          onMove={(nextStartAt) => {
            // The parent has just said that it is running, so the earlier start must not prompt.
            if (isOverdue({ ...openContraction, startAt: nextStartAt }, clock.getNow())) {
              setContinuedContractionId(id);
            }
            return runCommand((context) => moveContractionStart(context, id, nextStartAt));
          }}
          onClose={() => setIsMovingStart(false)}
        />
      );
    }
    return isOpenTooLong && continuedContractionId !== id ? (
      <StillGoingDialog
        contraction={openContraction}
        onContinue={() => setContinuedContractionId(id)}
      />
    ) : null;
  }

  const header = (
    <ScreenHeader leading={<BackButton />}>
      <Button
        label="When to call"
        glyph={IconPhone}
        variant="neutral"
        size="compact"
        style={styles.callButton}
        onPress={() => router.push('/when-to-call')}
      />
      <IconButton label="Timer options" glyph={IconDots} onPress={() => setMenuStep('options')} />
    </ScreenHeader>
  );
  return (
    <Screen
      header={header}
      scrollViewRef={scrollViewRef}
      footer={
        <ContractionButton isRunning={openContraction !== null} onPress={toggleContraction} />
      }
    >
      <IdleSessionNotice />
      <TimerDial contractions={contractions} />
      <PatternCard />
      <RecentContractions contractions={contractions} onMoveStart={openMoveStartDialog} />
      {isFocused && <KeepAwake />}
      {isFocused && renderDialog()}
    </Screen>
  );
}

export function TimerScreen(): ReactElement {
  const stage = useAppState((state) => state.profile?.stage);
  const status = useAppState((state) => state.currentSession?.status);
  if (stage === 'newborn') {
    return <HomeRedirect />;
  }
  return status === 'hospital' ? <Redirect href="/hospital" /> : <ContractionTimer />;
}

const styles = StyleSheet.create({
  callButton: { flexShrink: 1 },
});
