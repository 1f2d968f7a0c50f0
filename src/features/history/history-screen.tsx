import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ChildSwitcher } from '@/components/child-switcher';
import { useToday } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import type { IsoDate } from '@/domain/calendar';
import type { EntryType } from '@/domain/entry';
import { useSelectedChild } from '@/state/app-state-hooks';
import { useChildSwitcher } from '@/state/use-child-switcher';

import { HistoryList } from './history-list';
import { JumpToDateDialog } from './jump-to-date-dialog';
import { TypeFilter } from './type-filter';

export function HistoryScreen(): ReactElement {
  const { timeZone } = useFormatter();
  const today = useToday();
  const childId = useSelectedChild()?.id ?? null;
  const switcherProps = useChildSwitcher();
  const [selectedType, setSelectedType] = useState<EntryType | null>(null);
  // `count` restarts the list even when the date is the same, as "Back to today" needs.
  const [jump, setJump] = useState<{ date: IsoDate | null; count: number }>({
    date: null,
    count: 0,
  });
  const [isPickingDate, setIsPickingDate] = useState(false);
  // Before the birth there is one type of entry, and so no filter.
  const type = childId === null ? null : selectedType;

  function jumpToDate(date: IsoDate | null): void {
    setIsPickingDate(false);
    setJump({ date: date !== null && date < today ? date : null, count: jump.count + 1 });
  }

  const header = (
    <>
      <ScreenHeader title="History">
        <IconButton
          label="Jump to a date"
          glyph={IconCalendar}
          onPress={() => setIsPickingDate(true)}
        />
        <IconButton
          label="Add an entry"
          glyph={IconPlus}
          onPress={() => router.push('/add-entry')}
        />
      </ScreenHeader>
      <ChildSwitcher {...switcherProps} />
      {childId !== null && <TypeFilter value={type} onChange={setSelectedType} />}
    </>
  );
  return (
    <Screen hasTabBar isScrollable={false} header={header}>
      <HistoryList
        key={[childId, type, timeZone, jump.count].join('/')}
        scope={{ childId, type, timeZone }}
        jumpDate={jump.date}
        onJump={jumpToDate}
      />
      {isPickingDate && (
        <JumpToDateDialog
          initialDate={jump.date}
          onJump={jumpToDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}
