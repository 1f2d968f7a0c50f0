import IconPhone from '@tabler/icons-react-native/IconPhone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import type { CallNotice } from '@/domain/labor/call-notice';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { useCallCareProvider } from '../call/use-call-care-provider';

export const CALL_NOTICE_MESSAGES: Record<CallNotice, string> = {
  preterm:
    'You’re not yet 37 weeks. If you’re having contractions, call your doctor or midwife now.',
  'waters-broke': 'Your waters have broken. Call your doctor or midwife now.',
  frequent: 'Six contractions came within 10 minutes. Call your doctor or midwife now.',
  prolonged: 'A contraction lasted over 2 minutes. Call your doctor or midwife now.',
  'regular-but-short':
    'Your contractions are close together, even if short. It’s a good time to call your doctor or midwife.',
};

export function CallNoticeRow({ notice }: { notice: CallNotice }): ReactElement {
  const { hasLargeText } = useTheme();
  const callCareProvider = useCallCareProvider();
  return (
    <View style={[styles.notice, !hasLargeText && styles.row]}>
      <Text variant="captionBold" style={!hasLargeText && styles.message}>
        {CALL_NOTICE_MESSAGES[notice]}
      </Text>
      <Button
        label="Call"
        glyph={IconPhone}
        tone="contraction"
        size="compact"
        onPress={callCareProvider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
