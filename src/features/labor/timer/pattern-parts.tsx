import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { formatStopwatch } from '@/domain/format/duration-text';
import {
  PATTERN_MINIMUM_COUNT,
  type PatternEvaluation,
  type PatternPart,
} from '@/domain/labor/labor-pattern';
import { formatSpan, roundMeanInterval } from '@/domain/labor/labor-text';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

const NO_VALUE_TEXT = '–';

interface PartProps {
  name: string;
  value: string;
  caption: string;
  part: PatternPart;
}

function Part({ name, value, caption, part }: PartProps): ReactElement {
  const { hasLargeText } = useTheme();
  const spokenValue = value === NO_VALUE_TEXT ? 'not known yet' : `${value} ${caption}`;
  return (
    <View
      accessible
      aria-label={`${name}: ${spokenValue}, ${part.isMet ? 'meets' : 'does not meet'} the pattern`}
      style={!hasLargeText && styles.column}
    >
      <View style={[styles.texts, hasLargeText && styles.inlineTexts]}>
        <Text variant="heading">{value}</Text>
        <Text variant="footnote" color="textMuted">
          {caption}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={name} fraction={part.progress} tone="contraction" />
      </View>
    </View>
  );
}

/** The three parts of the pattern, each with its figure and its progress. */
export function PatternParts({ evaluation }: { evaluation: PatternEvaluation }): ReactElement {
  const { hasLargeText } = useTheme();
  const { contractionCount, meanIntervalMs, meanDurationMs, spanMs, parts } = evaluation;
  return (
    <View style={[styles.parts, !hasLargeText && styles.row]}>
      <Part
        name="Spacing"
        value={
          meanIntervalMs === null
            ? NO_VALUE_TEXT
            : formatStopwatch(roundMeanInterval(meanIntervalMs))
        }
        caption="apart, on average"
        part={parts.interval}
      />
      <Part
        name="Length"
        value={meanDurationMs === null ? NO_VALUE_TEXT : formatStopwatch(meanDurationMs)}
        caption="long, on average"
        part={parts.duration}
      />
      <Part
        name="Count"
        value={
          parts.count.isMet
            ? String(contractionCount)
            : `${contractionCount} of ${PATTERN_MINIMUM_COUNT}`
        }
        caption={contractionCount > 1 ? `in ${formatSpan(spanMs)}` : 'contractions'}
        part={parts.count}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  texts: { flexGrow: 1, paddingBottom: 6 },
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
