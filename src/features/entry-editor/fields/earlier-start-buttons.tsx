import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { QUICK_OFFSETS_MINUTES } from '@/components/move-start-dialog';
import { Text } from '@/components/text';
import { MS_PER_MINUTE } from '@/domain/duration';
import { SPACING } from '@/theme/spacing';

import type { EntryFormProps } from '../entry-form-state';

/** Quick choices that move the start of a running timer earlier. */
export function EarlierStartButtons({ entry, form }: EntryFormProps): ReactElement {
  return (
    <View style={styles.group}>
      <Text aria-hidden variant="captionBold" color="textMuted" align="center">
        Started earlier? Move the start back
      </Text>
      <View style={styles.buttons}>
        {QUICK_OFFSETS_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            label={`${minutes} min`}
            accessibilityLabel={`Start ${minutes} min earlier`}
            variant="tinted"
            size="compact"
            tone={entry.type}
            style={styles.button}
            onPress={() => form.addChanges({ startAt: entry.startAt - minutes * MS_PER_MINUTE })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
