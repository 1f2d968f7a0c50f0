import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SceneVariant } from '@/theme/scene-colors';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { announceMessage } from './announce-message';
import { Card } from './card';
import { ProgressBar } from './progress-bar';
import { Scene } from './scene';
import { Screen } from './screen';
import { Text } from './text';

export interface StatusText {
  title: string;
  message: string;
}

interface StatusScreenProps extends StatusText {
  header: ReactNode;
  footer?: ReactNode;
  sceneVariant?: SceneVariant;
  /** From 0 to 1. Shows a progress bar below the message. */
  progressFraction?: number | null;
  /** Shown below the card. */
  children?: ReactNode;
}

/** One message under a scene that grows to fill the screen. Large text takes the scene's space. */
export function StatusScreen({
  header,
  footer,
  title,
  message,
  sceneVariant = 'dawn',
  progressFraction = null,
  children,
}: StatusScreenProps): ReactElement {
  const { hasLargeText } = useTheme();
  useEffect(() => announceMessage(`${title}. ${message}`), [title, message]);

  return (
    <Screen header={header} footer={footer}>
      <Card style={styles.card}>
        {!hasLargeText && (
          <View style={styles.scene}>
            <Scene variant={sceneVariant} groundColor="surface" />
          </View>
        )}
        <View style={styles.content}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
          {progressFraction !== null && <ProgressBar label={title} fraction={progressFraction} />}
        </View>
      </Card>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', padding: 0, overflow: 'hidden' },
  scene: { flexGrow: 1, minHeight: 120 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xxl },
});
