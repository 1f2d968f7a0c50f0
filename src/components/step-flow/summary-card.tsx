import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/spacing';

import { Card } from '../card';
import { Text } from '../text';

interface SummaryCardProps {
  /** Names where the entries come from. */
  source: string;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The first card of a preview. */
export function SummaryCard({ source, title, message, children }: SummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="bodyBold" color="accent">
          {source}
        </Text>
        <Text role="heading" variant="hero">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  texts: { gap: 2 },
});
