import IconPhone from '@tabler/icons-react-native/IconPhone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { PressableRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useProfile } from '@/state/app-state-hooks';
import { SPACING } from '@/theme/spacing';

import { SessionSummaryCard } from '../session-summary-card';
import { useCallCareProvider } from './use-call-care-provider';

const CARE_PROVIDER_REASONS = [
  'Your waters break',
  'You have any bleeding',
  'Your baby is moving less than usual',
  'You’re not yet 37 weeks',
  'You have constant, severe pain',
  'You have a fever',
  'You’re worried, for any reason',
];

const EMERGENCY_REASONS = [
  'You’re bleeding heavily',
  'You feel or see the cord',
  'You have an urge to push',
  'You have a seizure or faint',
];

interface ReasonListProps {
  title: string;
  reasons: readonly string[];
  isEmergency?: boolean;
}

function ReasonList({ title, reasons, isEmergency = false }: ReasonListProps): ReactElement {
  return (
    <Card color={isEmergency ? 'dangerSurface' : 'surface'} style={styles.list}>
      <Text role="heading" variant="bodyBold" color={isEmergency ? 'danger' : 'text'}>
        {title}
      </Text>
      {reasons.map((reason) => (
        <View key={reason} style={styles.reason}>
          <Text aria-hidden variant="bodyBold" color={isEmergency ? 'danger' : 'contraction'}>
            •
          </Text>
          <Text style={styles.reasonText}>{reason}</Text>
        </View>
      ))}
    </Card>
  );
}

export function WhenToCallSheet(): ReactElement {
  const phoneNumber = useProfile().careProviderPhoneNumber;
  const callCareProvider = useCallCareProvider();
  const footer = (
    <Button
      label={phoneNumber === null ? 'Add the number to call' : `Call ${phoneNumber}`}
      glyph={IconPhone}
      tone="contraction"
      onPress={callCareProvider}
    />
  );
  return (
    <Sheet title="When to call" glyph={IconPhone} tone="contraction" footer={footer}>
      <ReasonList title="Call your emergency number if" reasons={EMERGENCY_REASONS} isEmergency />
      <ReasonList title="Call your doctor or midwife if" reasons={CARE_PROVIDER_REASONS} />
      <SessionSummaryCard title="To read out" />
      {phoneNumber !== null && (
        <RowGroup>
          <PressableRow
            label="Change number"
            value={phoneNumber}
            onPress={() => router.push('/care-provider-number')}
          />
        </RowGroup>
      )}
      <Text variant="caption" color="textMuted" align="center">
        This is general information. Advice from your own doctor or midwife comes first.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  reason: { flexDirection: 'row', gap: SPACING.sm },
  reasonText: { flex: 1 },
});
