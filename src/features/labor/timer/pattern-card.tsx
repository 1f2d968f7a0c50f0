import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { announceMessage } from '@/components/announce-message';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useClockValue } from '@/components/clock-hooks';
import { useEnvironment } from '@/components/environment';
import { Icon } from '@/components/icon';
import { Separator } from '@/components/row-group';
import { Text } from '@/components/text';
import { findCallNotice } from '@/domain/labor/call-notice';
import { findPatternMetAt, getCurrentEvaluation } from '@/domain/labor/labor-pattern';
import { PATTERN_LABELS } from '@/domain/labor/labor-text';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { useCallCareProvider } from '../call/use-call-care-provider';
import { useLaborState } from '../use-labor-state';
import { CALL_NOTICE_MESSAGES, CallNoticeRow } from './call-notice-row';
import { PatternParts } from './pattern-parts';
import { useSessionActions } from './use-session-actions';

const PATTERN_MET_MESSAGE = 'Pattern reached – follow the plan from your doctor or midwife.';

function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      announceMessage(message);
    }
  }, [message]);
}

function PatternMetActions({ hasCallButton }: { hasCallButton: boolean }): ReactElement {
  const { colors } = useTheme();
  const callCareProvider = useCallCareProvider();
  const { markArrival } = useSessionActions();
  const buttonStyle = [styles.action, { backgroundColor: colors.background }];
  return (
    <View style={styles.actions}>
      {hasCallButton && (
        <Button
          label="Call"
          glyph={IconPhone}
          onPress={callCareProvider}
          variant="neutral"
          size="compact"
          style={buttonStyle}
        />
      )}
      <Button
        label="At the hospital"
        onPress={markArrival}
        variant="neutral"
        size="compact"
        style={buttonStyle}
      />
    </View>
  );
}

export function PatternCard(): ReactElement {
  const { clock } = useEnvironment();
  const laborState = useLaborState();
  const { contractions, pattern } = laborState;
  const notice = useClockValue((now) => findCallNotice({ ...laborState, now }));
  // Re-renders when the figures expire, one hour after the latest contraction.
  useClockValue((now) => getCurrentEvaluation(contractions, pattern, now).contractionCount);
  const evaluation = getCurrentEvaluation(contractions, pattern, clock.getNow());
  // Derived here, so that the banner and the figures change in the same render.
  const isPatternMet = useMemo(
    () => findPatternMetAt(contractions, pattern) !== null,
    [contractions, pattern],
  );
  useAnnouncement(notice && CALL_NOTICE_MESSAGES[notice]);
  useAnnouncement(isPatternMet ? PATTERN_MET_MESSAGE : null);

  return (
    <Card color={isPatternMet ? 'contractionSurface' : 'surface'} style={styles.card}>
      {notice && (
        <View style={styles.notice}>
          <CallNoticeRow notice={notice} />
          <Separator />
        </View>
      )}
      {isPatternMet ? (
        <View style={styles.banner}>
          <Icon glyph={IconCircleCheck} color="contraction" />
          <Text variant="bodyBold" style={styles.bannerText}>
            {PATTERN_MET_MESSAGE}
          </Text>
        </View>
      ) : (
        <View style={styles.header}>
          <Text role="heading" variant="bodyBold">{`${PATTERN_LABELS[pattern]} pattern`}</Text>
          <Text variant="caption" color="textMuted">
            Last hour
          </Text>
        </View>
      )}
      <PatternParts evaluation={evaluation} />
      {isPatternMet && <PatternMetActions hasCallButton={notice === null} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: 14 },
  notice: { gap: SPACING.md, paddingBottom: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  banner: { flexDirection: 'row', gap: SPACING.sm },
  bannerText: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.sm },
  action: { flexGrow: 1, minWidth: 140 },
});
