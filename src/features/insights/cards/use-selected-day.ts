import { useState } from 'react';

import { useToday } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import type { IsoDate } from '@/domain/calendar';

interface SelectedDay<Day> {
  day: Day;
  index: number;
  dateText: string;
  selectIndex: (index: number) => void;
}

/** Selects the last of `days` until the user picks another, and again once that date is gone. */
export function useSelectedDay<Day extends { date: IsoDate }>(
  days: readonly Day[],
): SelectedDay<Day> {
  const { formatDate } = useFormatter();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const day = days.find(({ date }) => date === selectedDate) ?? days.at(-1);
  if (!day) {
    throw new Error('days must not be empty');
  }
  return {
    day,
    index: days.indexOf(day),
    dateText: day.date === today ? 'Today so far' : formatDate(day.date, 'shortWithWeekday'),
    selectIndex: (index) => setSelectedDate(days[index]?.date),
  };
}
