import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SceneVariant } from '@/theme/scene-colors';
import { SPACING } from '@/theme/spacing';

import { Button } from './button';
import { Card } from './card';
import { Scene } from './scene';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  message: string;
  sceneVariant?: SceneVariant;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  sceneVariant = 'dawn',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.scene}>
        <Scene variant={sceneVariant} groundColor="surface" />
      </View>
      <View style={styles.content}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </Card>
  );
}

/** Shown in place of content whose database read failed. */
export function ReadErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      sceneVariant="night"
      title="Couldn’t load your entries"
      message="Nothing has been changed or deleted."
    >
      <Button label="Try again" variant="tinted" size="compact" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  scene: { height: 168 },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.lg },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
