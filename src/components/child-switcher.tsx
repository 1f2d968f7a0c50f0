import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import type { Choice } from './choice-group';
import { Text } from './text';
import { Touchable } from './touchable';
import { usePerformAction } from './use-perform-action';

interface ChildSwitcherProps {
  /** A null value stands for the pregnancy. */
  choices: readonly Choice<string | null>[];
  value: string | null;
  onChange: (childId: string | null) => Promise<void>;
}

/** One tab per child. Renders nothing for fewer than two choices. Place it inside the screen margin. */
export function ChildSwitcher({
  choices,
  value,
  onChange,
}: ChildSwitcherProps): ReactElement | null {
  const { colors } = useTheme();
  const performAction = usePerformAction();
  if (choices.length < 2) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            label={choice.label}
            aria-selected={isSelected}
            onPress={() => performAction(() => onChange(choice.value), 'Couldn’t switch')}
            style={[
              styles.tab,
              { backgroundColor: colors[isSelected ? 'primary' : 'surfaceMuted'] },
            ]}
          >
            <Text
              variant="bodyBold"
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
              numberOfLines={1}
              maximumScale={1.5}
            >
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  tabs: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  tab: {
    flexGrow: 1,
    maxWidth: 220,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
