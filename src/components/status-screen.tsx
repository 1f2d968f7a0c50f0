import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { announceMessage } from './announce-message';
import { Card } from './card';
import { Scene } from './scene';
import { Screen } from './screen';
import { Text } from './text';
import type { SceneVariant } from '@/theme/scene-colors';
import { SPACING } from '@/theme/spacing';

interface StatusScreenProps {
  header: ReactNode;
  footer?: ReactNode;
  title: string;
  message: string;
  sceneVariant?: SceneVariant;
  children?: ReactNode;
}

/** One message under a scene that grows to fill the screen. */
export function StatusScreen({
  header,
  footer,
  title,
  message,
  sceneVariant = 'dawn',
  children,
}: StatusScreenProps): ReactElement {
  useEffect(() => announceMessage(`${title}. ${message}`), [title, message]);

  return (
    <Screen header={header} footer={footer}>
      <Card style={styles.card}>
        <View style={styles.scene}>
          <Scene variant={sceneVariant} groundColor="surface" />
        </View>
        <View style={styles.content}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
          {children}
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  scene: { flexGrow: 1, minHeight: 140 },
  content: {
    gap: SPACING.md,
    padding: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
});
