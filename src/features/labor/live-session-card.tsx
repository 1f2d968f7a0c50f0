import IconBuildingHospital from '@tabler/icons-react-native/IconBuildingHospital';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { Icon } from '@/components/icon';
import { LiveText } from '@/components/live-text';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { ContractionSession } from '@/domain/contraction-session';
import type { Contraction } from '@/domain/entry';
import { formatCount } from '@/domain/format/count-text';
import { joinTextParts } from '@/domain/format/entry-text';
import { findOpenContraction } from '@/domain/labor/contractions';
import { useAppState } from '@/state/app-state-hooks';
import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { formatElapsed } from './elapsed-text';

function getStatusText(
  session: ContractionSession,
  contractions: readonly Contraction[],
  now: number,
): string {
  const openContraction = findOpenContraction(contractions);
  const latestContraction = contractions.at(-1);
  if (session.status === 'hospital') {
    return 'At the hospital';
  }
  if (openContraction) {
    return `Contraction · ${formatElapsed(now - openContraction.startAt)}`;
  }
  if (latestContraction) {
    return `${formatElapsed(now - latestContraction.startAt)} since last start`;
  }
  return session.watersBrokeAt === null ? 'Contraction timer' : 'Waters broke';
}

/** Shows the current session on Home and leads back to it. Renders nothing without a session. */
export function LiveSessionCard(): ReactElement | null {
  const { colors, hasLargeText } = useTheme();
  const session = useAppState((state) => state.currentSession);
  const contractions = useAppState((state) => state.contractions);
  if (!session) {
    return null;
  }
  const isAtHospital = session.status === 'hospital';
  const details = joinTextParts([
    contractions.length > 0 ? formatCount(contractions.length, 'contraction') : 'None timed yet',
    session.patternMetAt === null ? null : 'Pattern reached',
  ]);
  return (
    <Touchable
      label={isAtHospital ? `At the hospital, ${details}` : `Timing contractions, ${details}`}
      accessibilityHint={isAtHospital ? 'Opens the summary' : 'Opens the timer'}
      onPress={() => router.navigate(isAtHospital ? '/hospital' : '/timer')}
      style={[styles.card, { backgroundColor: colors.contractionSurface }]}
    >
      {!hasLargeText && (
        <Icon
          glyph={isAtHospital ? IconBuildingHospital : ENTRY_GLYPHS.contraction}
          color="contraction"
          size={28}
        />
      )}
      <View style={styles.texts}>
        <LiveText
          variant="heading"
          maximumScale={1.2}
          getText={(now) => getStatusText(session, contractions, now)}
        />
        <Text variant="captionBold" color="contraction" maximumScale={1.3}>
          {details}
        </Text>
      </View>
      <Icon glyph={IconChevronRight} color="contraction" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
