import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { resumeSession } from '@/commands/labor/hospital';
import { Button } from '@/components/button';
import { HomeRedirect } from '@/components/home-redirect';
import { Scene } from '@/components/scene';
import { Screen } from '@/components/screen';
import { BackButton } from '@/components/screen-header';
import { Text } from '@/components/text';
import { usePerformAction } from '@/components/use-perform-action';
import { useRunCommand } from '@/state/app-context';
import { useAppState } from '@/state/app-state-hooks';
import { SCREEN_MARGIN, SPACING } from '@/theme/spacing';

import { SessionSummaryCard } from './session-summary-card';

const MINIMUM_SCENE_HEIGHT = 150;

export function HospitalScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const status = useAppState((state) => state.currentSession?.status);
  const stage = useAppState((state) => state.profile?.stage);
  // Resuming discards a session that has no contraction, and must still lead to the timer.
  const [hasRequestedResume, setHasRequestedResume] = useState(false);

  function resumeTiming(): void {
    setHasRequestedResume(true);
    performAction(() => runCommand(resumeSession));
  }

  if (stage === 'newborn' || (status === undefined && !hasRequestedResume)) {
    return <HomeRedirect />;
  }
  if (status !== 'hospital') {
    return <Redirect href="/timer" />;
  }

  const footer = (
    <>
      <Button label="Baby is here" onPress={() => router.push('/baby-is-here')} />
      <Button
        label="Sent home? Resume timing"
        variant="plain"
        size="compact"
        onPress={resumeTiming}
      />
    </>
  );
  const topInset = Math.max(insets.top, SPACING.sm);
  return (
    <Screen isFullBleed footer={footer}>
      <View style={[styles.scene, { minHeight: topInset + MINIMUM_SCENE_HEIGHT }]}>
        <Scene variant="dawn" groundColor="background" topInset={topInset} />
        <View style={[styles.backButton, { top: topInset + SPACING.xs }]}>
          <BackButton />
        </View>
      </View>
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text role="heading" variant="title" align="center">
            At the hospital
          </Text>
          <Text color="textMuted" align="center">
            The timer has stopped. One breath at a time.
          </Text>
        </View>
        <SessionSummaryCard title="For your doctor or midwife" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1 },
  backButton: { position: 'absolute', left: SCREEN_MARGIN },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
  titles: { gap: SPACING.xs },
});
