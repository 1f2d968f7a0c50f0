import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import type { Choice } from './choice-group';
import { Text } from './text';
import { Touchable } from './touchable';
import { usePerformAction } from './use-perform-action';

/** Fits "Pregnancy" at the default text size. Tabs that would be narrower scroll instead. */
const MINIMUM_TAB_WIDTH = 104;
const MAXIMUM_TEXT_SCALE = 1.5;
const TAB_GAP = SPACING.sm;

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
  const { colors, fontScale } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const performAction = usePerformAction();
  if (choices.length < 2) {
    return null;
  }
  const availableWidth = windowWidth - 2 * SCREEN_MARGIN - TAB_GAP * (choices.length - 1);
  const tabWidth = Math.max(
    availableWidth / choices.length,
    MINIMUM_TAB_WIDTH * Math.min(fontScale, MAXIMUM_TEXT_SCALE),
  );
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
              { width: tabWidth, backgroundColor: colors[isSelected ? 'primary' : 'surfaceMuted'] },
            ]}
          >
            <Text
              variant="bodyBold"
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
              numberOfLines={1}
              maximumScale={MAXIMUM_TEXT_SCALE}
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
  tabs: { gap: TAB_GAP, paddingHorizontal: SCREEN_MARGIN },
  tab: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
});
