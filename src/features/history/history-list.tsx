import { FlashList } from '@shopify/flash-list';
import IconArrowBarToUp from '@tabler/icons-react-native/IconArrowBarToUp';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ReadErrorState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import type { HistoryScope } from '@/database/queries/history-page';
import type { IsoDate } from '@/domain/calendar';
import { SCREEN_MARGIN, SPACING } from '@/theme/spacing';

import { DayHeader } from './day-header';
import { EntryRow } from './entry-row';
import { BeforeFirstDayState, NoEntriesState } from './history-empty-state';
import { createHistoryItems, type HistoryItem } from './history-items';
import { useHistoryPager } from './use-history-pager';

/** In list heights: how far from either end the next page is requested. */
const PAGING_THRESHOLD = 1.5;
/** Lets the last row scroll clear of the confirmation bar and "Back to today". */
const BOTTOM_CLEARANCE = 64;

interface HistoryListProps {
  scope: HistoryScope;
  /** The day at the top of the list, or null for the newest. */
  jumpDate: IsoDate | null;
  onJump: (date: IsoDate | null) => void;
}

function StateContainer({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView contentContainerStyle={[styles.content, styles.stateContent]}>
      {children}
    </ScrollView>
  );
}

/** `scope` and `jumpDate` are read once; a new `key` starts a new list. */
export function HistoryList({ scope, jumpDate, onJump }: HistoryListProps): ReactElement {
  const [{ pages, lastDate, readError }, pager] = useHistoryPager(scope, jumpDate);
  const isFocused = useIsFocused();
  const [firstPage] = pages;
  const newerDate = firstPage?.newerDate ?? null;
  const items = useMemo(
    () =>
      createHistoryItems(
        pages.flatMap(({ days }) => days),
        newerDate !== null,
      ),
    [pages, newerDate],
  );

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    switch (item.kind) {
      case 'top':
        return <View style={styles.top} />;
      case 'day':
        return <DayHeader day={item.day} listedType={scope.type} />;
      case 'entry':
        return <EntryRow item={item} />;
    }
  }

  if (!firstPage || firstPage.days.length === 0) {
    if (readError !== null) {
      return (
        <StateContainer>
          <ReadErrorState onRetry={pager.refresh} />
        </StateContainer>
      );
    }
    if (!firstPage) {
      return <View aria-busy />;
    }
    return (
      <StateContainer>
        {newerDate === null ? (
          <NoEntriesState type={scope.type} />
        ) : (
          <BeforeFirstDayState firstDate={newerDate} onJump={onJump} />
        )}
      </StateContainer>
    );
  }

  const newerDaysButton = (
    <Button
      label="Newer days"
      glyph={IconArrowUp}
      variant="plain"
      size="compact"
      onPress={pager.loadNewerPage}
    />
  );
  return (
    <>
      {readError !== null && (
        <View style={styles.errorNotice}>
          <Notice
            tone="danger"
            message="Couldn’t load your entries, so this list may be incomplete."
          >
            <Button label="Try again" variant="neutral" size="compact" onPress={pager.refresh} />
          </Notice>
        </View>
      )}
      <FlashList
        aria-label="Entries"
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        contentContainerStyle={styles.content}
        ListHeaderComponent={newerDate === null ? null : newerDaysButton}
        // A hidden list can have no size, which would count as being at both ends.
        onEndReached={isFocused ? pager.loadOlderPage : undefined}
        onEndReachedThreshold={PAGING_THRESHOLD}
        // A jump starts at the top of the list, where loading newer days would displace its day.
        onStartReached={isFocused && lastDate !== jumpDate ? pager.loadNewerPage : undefined}
        onStartReachedThreshold={PAGING_THRESHOLD}
      />
      {newerDate !== null && (
        <Button
          label="Back to today"
          glyph={IconArrowBarToUp}
          size="compact"
          style={styles.todayButton}
          onPress={() => onJump(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: BOTTOM_CLEARANCE },
  stateContent: { paddingTop: SPACING.sm },
  top: { height: SPACING.xs },
  errorNotice: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  todayButton: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
});
