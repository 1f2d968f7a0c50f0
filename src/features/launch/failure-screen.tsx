import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { SCREEN_MARGIN } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the whole app, so it depends on neither the router nor the database. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  const backgroundColor = useTheme().colors.background;
  return (
    <ScrollView style={{ backgroundColor }} contentContainerStyle={styles.content}>
      <EmptyState sceneVariant="night" title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 64,
  },
});
