import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useClockValue } from '@/components/clock-hooks';
import { Text } from '@/components/text';
import type { Contraction } from '@/domain/entry';
import { formatStopwatch } from '@/domain/format/duration-text';
import { findOpenContraction, getDurationMs, isCompleted } from '@/domain/labor/contractions';
import type { TextVariant } from '@/theme/typography';

import { formatElapsed } from '../elapsed-text';
import { ContractionRing } from './contraction-ring';

const SIZE_PER_WINDOW_HEIGHT = 0.287;
const MINIMUM_SIZE = 196;
const MAXIMUM_SIZE = 290;
/** The smallest dial in which the `stopwatch` variant fits. */
const STOPWATCH_VARIANT_SIZE = 230;

function getElapsedVariant(text: string, dialSize: number): TextVariant {
  const isLargeDial = dialSize >= STOPWATCH_VARIANT_SIZE;
  if (text.length <= '0:00'.length) {
    return isLargeDial ? 'stopwatch' : 'display';
  }
  if (text.length <= '00:00'.length) {
    return isLargeDial ? 'display' : 'hero';
  }
  return isLargeDial ? 'title' : 'heading';
}

interface ElapsedTextProps {
  startAt: number | null;
  dialSize: number;
}

function ElapsedText({ startAt, dialSize }: ElapsedTextProps): ReactElement {
  const text = useClockValue((now) => formatElapsed(now - (startAt ?? now)));
  return (
    <Text
      role="timer"
      variant={getElapsedVariant(text, dialSize)}
      color={startAt === null ? 'textMuted' : 'text'}
      maximumScale={1}
    >
      {text}
    </Text>
  );
}

function getCaption(timedContraction: Contraction | undefined): string {
  if (!timedContraction) {
    return 'Ready to time';
  }
  return isCompleted(timedContraction) ? 'Since last start' : 'Contraction';
}

/** The ring, around the open contraction's time or the time since the last start. */
export function TimerDial({
  contractions,
}: {
  contractions: readonly Contraction[];
}): ReactElement {
  const preferredSize = Math.round(useWindowDimensions().height * SIZE_PER_WINDOW_HEIGHT);
  const size = Math.min(Math.max(preferredSize, MINIMUM_SIZE), MAXIMUM_SIZE);
  const openContraction = findOpenContraction(contractions);
  const previousContraction = contractions.filter(isCompleted).at(-1);
  const timedContraction = openContraction ?? previousContraction;

  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <ContractionRing size={size} startAt={openContraction?.startAt ?? null} />
      </View>
      <Text variant="caption" color="textMuted" maximumScale={1.15}>
        {getCaption(timedContraction)}
      </Text>
      <ElapsedText startAt={timedContraction?.startAt ?? null} dialSize={size} />
      <Text variant="caption" color="textMuted" maximumScale={1.15}>
        {previousContraction
          ? `Previous: ${formatStopwatch(getDurationMs(previousContraction))}`
          : ' '}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
