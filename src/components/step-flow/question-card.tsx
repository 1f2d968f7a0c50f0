import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../card';
import { Text } from '../text';
import { SPACING } from '@/theme/spacing';

interface QuestionCardProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function QuestionCard({ title, message, children }: QuestionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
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
  texts: { gap: SPACING.xs },
});
