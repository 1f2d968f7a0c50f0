import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/spacing';

function Statement({ title, children }: { title: string; children: string }): ReactElement {
  return (
    <View style={styles.statement}>
      <Text variant="bodyBold">{title}</Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

export function AboutSection(): ReactElement {
  return (
    <RowGroup title="About">
      <Statement title="Your privacy">
        There is no account, no advertising and no analytics. Your entries leave this phone only
        when you share them. The app goes online only to buy or check a subscription with your
        phone’s store.
      </Statement>
      <Statement title="Not a medical device">
        This app helps you keep track. It does not replace your doctor or midwife. If anything
        worries you, call them.
      </Statement>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  statement: { gap: SPACING.xs, paddingVertical: SPACING.lg },
});
