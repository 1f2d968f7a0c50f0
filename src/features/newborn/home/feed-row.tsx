import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { useFormatter } from '@/components/environment';
import { Icon } from '@/components/icon';
import { LiveText } from '@/components/live-text';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Feed, NursingFeed } from '@/domain/entry';
import { formatTimeAgo } from '@/domain/format/duration-text';
import { describeFeed, formatNursingStatus } from '@/domain/newborn/home-text';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/spacing';

import { openNursingScreen } from '../routes';
import { ACTION_TEXT_MAXIMUM_SCALE } from './action-layout';

const ICON_SIZE = 22;

export function LastFeedRow({ feed }: { feed: Feed | null }): ReactElement {
  const formatter = useFormatter();
  if (!feed) {
    return (
      <View style={styles.row}>
        <Icon glyph={ENTRY_GLYPHS.nursing} color="textMuted" size={ICON_SIZE} />
        <Text color="textMuted" style={styles.status}>
          No feed logged yet
        </Text>
      </View>
    );
  }
  return (
    <View accessible style={styles.row}>
      <Icon glyph={ENTRY_GLYPHS[feed.type]} color={feed.type} size={ICON_SIZE} />
      <View style={styles.texts}>
        <LiveText
          variant="bodyBold"
          style={styles.status}
          getText={(now) => `Fed ${formatTimeAgo(feed.startAt, now)}`}
        />
        <Text variant="caption" color="textMuted">
          {describeFeed(feed, formatter)}
        </Text>
      </View>
    </View>
  );
}

interface OpenFeedRowProps {
  feed: NursingFeed;
  onDone: () => void;
}

export function OpenFeedRow({ feed, onDone }: OpenFeedRowProps): ReactElement {
  return (
    <View style={[styles.row, styles.openRow]}>
      <Touchable
        label={feed.activeSide === 'none' ? 'Nursing paused' : 'Nursing in progress'}
        accessibilityHint="Opens the nursing timer"
        onPress={() => openNursingScreen(feed.childId)}
        style={styles.link}
      >
        <Icon glyph={ENTRY_GLYPHS.nursing} color="nursing" size={ICON_SIZE} />
        <LiveText
          variant="bodyBold"
          color="nursing"
          maximumScale={ACTION_TEXT_MAXIMUM_SCALE}
          style={[styles.status, styles.tabularFigures]}
          getText={(now) => formatNursingStatus(feed, now)}
        />
        <Icon glyph={IconChevronRight} color="nursing" size={18} />
      </Touchable>
      <Button
        label="Done"
        variant="tinted"
        tone="nursing"
        size="compact"
        style={styles.doneButton}
        onPress={onDone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.sm,
  },
  openRow: { flexWrap: 'wrap', rowGap: 0 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  status: { flexShrink: 1 },
  tabularFigures: { fontVariant: ['tabular-nums'] },
  link: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  doneButton: { minWidth: 84 },
});
