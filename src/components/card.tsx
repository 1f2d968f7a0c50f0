import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

interface CardProps extends ViewProps {
  color?: ColorName;
}

export function Card({ color = 'surface', style, ...props }: CardProps): ReactElement {
  const backgroundColor = useTheme().colors[color];
  return <View style={[styles.card, { backgroundColor }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg },
});
