import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { Icon } from '@/components/icon';
import { PressableRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getChildDisplayName } from '@/domain/child';
import { getAddableEntryTypes } from '@/domain/editing/entry-template';
import type { EntryType } from '@/domain/entry';
import { ENTRY_TYPE_LABELS } from '@/domain/format/entry-text';
import { useChildren, useProfile, useSelectedChild } from '@/state/app-state-hooks';
import { getSurfaceName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

function EntryTypeTile({ type }: { type: EntryType }): ReactElement {
  const { colors, hasLargeText } = useTheme();
  return (
    <Touchable
      label={ENTRY_TYPE_LABELS[type]}
      onPress={() => router.replace({ pathname: '/new-entry', params: { type } })}
      style={[
        styles.tile,
        hasLargeText && styles.wideTile,
        { backgroundColor: colors[getSurfaceName(type)] },
      ]}
    >
      <Icon glyph={ENTRY_GLYPHS[type]} color={type} size={28} />
      <Text variant="captionBold" color={type} align="center" maximumScale={1.7}>
        {ENTRY_TYPE_LABELS[type]}
      </Text>
    </Touchable>
  );
}

/** The "+" menu. Each choice replaces it, so that closing the next screen does not return here. */
export function AddEntrySheet(): ReactElement {
  const { stage } = useProfile();
  const children = useChildren();
  const child = useSelectedChild();
  return (
    <Sheet title="Add an entry" subtitle={child ? getChildDisplayName(child, children) : undefined}>
      <View style={styles.tiles}>
        {getAddableEntryTypes(stage, child !== null).map((type) => (
          <EntryTypeTile key={type} type={type} />
        ))}
      </View>
      {child && (
        <RowGroup>
          <PressableRow
            label="Growth chart"
            glyph={IconChartLine}
            tone="growth"
            onPress={() => router.replace('/growth')}
          />
          <PressableRow
            label="Checkup report"
            glyph={IconFileText}
            onPress={() => router.replace('/report')}
          />
          <PressableRow
            label="Hand-over"
            glyph={IconMessage}
            onPress={() => router.replace('/hand-over')}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  wideTile: { flexBasis: '45%' },
});
