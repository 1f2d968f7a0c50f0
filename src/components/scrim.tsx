import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';

/** Dims what is behind a dialog or sheet. Screen readers skip it and use a button instead. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[styles.scrim, { backgroundColor: colors.scrim }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'auto' },
});
