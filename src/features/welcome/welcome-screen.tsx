import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Scene } from '@/components/scene';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SCREEN_MARGIN, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

export function WelcomeScreen(): ReactElement {
  const { hasLargeText } = useTheme();
  const actions = (
    <>
      <Button label="I’m pregnant" onPress={() => router.push('/welcome-due-date')} />
      <Button
        label="Baby is here"
        variant="tinted"
        onPress={() => router.push('/welcome-baby-is-here')}
      />
      <Button
        label="Restore or import"
        variant="plain"
        size="compact"
        onPress={() => router.push('/restore-or-import')}
      />
    </>
  );
  // With large text the actions scroll, since pinned they would push the notice out of view.
  return (
    <Screen isFullBleed footer={!hasLargeText && actions}>
      <View style={styles.scene}>
        <Scene variant="dawn" groundColor="background" />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          From first flutter{'\n'}to first night’s sleep
        </Text>
        <Text color="textMuted" align="center">
          No account. No ads. Stays on this phone.
        </Text>
        <Text variant="caption" color="textMuted" align="center" style={styles.notice}>
          This app helps you keep track. It is not a medical device and does not replace your doctor
          or midwife.
        </Text>
        {hasLargeText && actions}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 200 },
  texts: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  notice: { marginTop: SPACING.xl },
});
