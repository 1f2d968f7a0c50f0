import IconStopwatch from '@tabler/icons-react-native/IconStopwatch';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { announceMessage } from '@/components/announce-message';
import { Button } from '@/components/button';
import { useToday } from '@/components/clock-hooks';
import { Screen } from '@/components/screen';
import type { IsoDate } from '@/domain/calendar';
import { BIRTH_PROMPT_WEEK, getPregnancyProgress } from '@/domain/pregnancy';

import type { HomeSlots } from './home-slots';
import { WeekBrowser } from './week-browser';
import { WeekDetails } from './week-details';
import { WeekHeader } from './week-header';

interface WeeklyHomeProps extends HomeSlots {
  dueDate: IsoDate;
}

export function WeeklyHome({ dueDate, sessionCard, switcher }: WeeklyHomeProps): ReactElement {
  const progress = getPregnancyProgress(dueDate, useToday());
  const [browsedWeek, setBrowsedWeek] = useState<number | null>(null);
  const week = browsedWeek ?? progress.week;
  const isCurrentWeek = week === progress.week;

  function showWeek(nextWeek: number): void {
    setBrowsedWeek(nextWeek === progress.week ? null : nextWeek);
    announceMessage(`Week ${nextWeek}`);
  }

  const footer = (
    <>
      {progress.week >= BIRTH_PROMPT_WEEK && (
        <Button
          label="Baby is here"
          variant="tinted"
          size="compact"
          onPress={() => router.push('/baby-is-here')}
        />
      )}
      {sessionCard ?? (
        <Button
          label="Start contraction timer"
          tone="contraction"
          glyph={IconStopwatch}
          onPress={() => router.push('/timer')}
        />
      )}
    </>
  );
  return (
    <Screen hasTabBar footer={footer}>
      <WeekHeader
        week={week}
        progress={progress}
        dueDate={dueDate}
        onShowCurrentWeek={() => showWeek(progress.week)}
      />
      {switcher}
      <WeekBrowser week={week} isCurrentWeek={isCurrentWeek} onChange={showWeek} />
      <WeekDetails week={week} isCurrentWeek={isCurrentWeek} />
    </Screen>
  );
}
