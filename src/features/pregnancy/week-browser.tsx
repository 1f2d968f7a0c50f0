import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { FIRST_PREGNANCY_WEEK, LAST_PREGNANCY_WEEK } from '@/domain/pregnancy';
import { SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from '@/theme/spacing';

import { getWeekContent } from './week-content';
import { WeekRing } from './week-ring';

const MINIMUM_RING_SIZE = 112;

interface WeekBrowserProps {
  week: number;
  isCurrentWeek: boolean;
  onChange: (week: number) => void;
}

/** The week ring between its two arrows. It grows into the height that the screen leaves free. */
export function WeekBrowser({ week, isCurrentWeek, onChange }: WeekBrowserProps): ReactElement {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const [measurement, setMeasurement] = useState({ height: MINIMUM_RING_SIZE, windowHeight });
  const maximumRingSize = windowWidth - 2 * (SCREEN_MARGIN + TOUCH_TARGET_SIZE + SPACING.sm);
  // Other weeks have longer or shorter text. A fixed height keeps the arrows under the thumb.
  const isHeightFixed = !isCurrentWeek && measurement.windowHeight === windowHeight;
  const heightStyle = isHeightFixed
    ? { height: measurement.height }
    : { flexGrow: 1, minHeight: MINIMUM_RING_SIZE, maxHeight: maximumRingSize + 2 * SPACING.xxl };
  return (
    <View style={[styles.browser, heightStyle]}>
      <IconButton
        label="Previous week"
        glyph={IconChevronLeft}
        allowsRapidTaps
        isDisabled={week === FIRST_PREGNANCY_WEEK}
        onPress={() => onChange(week - 1)}
      />
      <View
        style={styles.ringArea}
        onLayout={(event) =>
          setMeasurement({ height: event.nativeEvent.layout.height, windowHeight })
        }
      >
        <View
          accessible
          role="img"
          aria-label={`Drawing of ${getWeekContent(week).sizeComparison}`}
          style={styles.ring}
        >
          <WeekRing week={week} size={Math.min(maximumRingSize, measurement.height)} />
        </View>
      </View>
      <IconButton
        label="Next week"
        glyph={IconChevronRight}
        allowsRapidTaps
        isDisabled={week === LAST_PREGNANCY_WEEK}
        onPress={() => onChange(week + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  ringArea: { flex: 1, alignSelf: 'stretch' },
  // Absolute, so that the ring's size does not feed back into the area that it is measured from.
  ring: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
