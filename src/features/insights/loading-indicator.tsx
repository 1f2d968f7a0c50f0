import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';

export function LoadingIndicator(): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading Insights" color={colors.textMuted} style={styles.fill} />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
