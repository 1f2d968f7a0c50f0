import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceGroup } from '@/components/choice-group';
import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { SwitchRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { MS_PER_MINUTE } from '@/domain/duration';
import { formatDuration } from '@/domain/format/duration-text';
import { SPACING } from '@/theme/spacing';

const DEFAULT_DELAY_MINUTES = 180;
const DELAY_LABEL = 'Time after the last feed began';
const DELAY_CHOICES = [90, 120, 150, 180, 210, 240].map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes * MS_PER_MINUTE),
}));

interface FeedReminderSectionProps {
  /** Null when the reminder is off. */
  delayMinutes: number | null;
  onChange: (delayMinutes: number | null) => void;
}

export function FeedReminderSection({
  delayMinutes,
  onChange,
}: FeedReminderSectionProps): ReactElement {
  return (
    <RowGroup
      title="Feeds"
      footnote="One reminder after each feed. Logging the next feed moves it."
    >
      <SwitchRow
        label="Feed reminder"
        glyph={ENTRY_GLYPHS.nursing}
        tone="nursing"
        isOn={delayMinutes !== null}
        onChange={(isOn) => onChange(isOn ? DEFAULT_DELAY_MINUTES : null)}
      />
      {delayMinutes !== null && (
        <View style={styles.delay}>
          <Text aria-hidden>{DELAY_LABEL}</Text>
          <ChoiceGroup
            label={DELAY_LABEL}
            choices={DELAY_CHOICES}
            value={delayMinutes}
            tone="nursing"
            onChange={onChange}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  delay: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
