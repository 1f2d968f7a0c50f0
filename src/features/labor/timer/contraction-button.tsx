import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SELECTION_BORDER_WIDTH } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

const BUTTON_HEIGHT = 128;
const BUTTON_RADIUS = 36;

interface ContractionButtonProps {
  isRunning: boolean;
  onPress: () => void;
}

export function ContractionButton({ isRunning, onPress }: ContractionButtonProps): ReactElement {
  const { colors } = useTheme();
  const label = isRunning ? 'Eased' : 'Started';
  const hint = isRunning ? 'Tap when it eases' : 'Tap when a contraction begins';
  const textColor = isRunning ? 'contraction' : 'onPrimary';
  const colorStyle = isRunning
    ? { backgroundColor: colors.contractionSurface, borderColor: colors.contraction }
    : { backgroundColor: colors.contractionFill, borderColor: colors.contractionFill };
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.button, colorStyle]}
    >
      <Text variant="hero" color={textColor}>
        {label}
      </Text>
      <Text color={textColor} maximumScale={1.3}>
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: BUTTON_RADIUS,
    borderWidth: SELECTION_BORDER_WIDTH,
  },
});
