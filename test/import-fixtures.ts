import { addDays, type IsoDate } from '@/domain/calendar';

export const HUCKLEBERRY_HEADER =
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';

export function createCsv(...lines: string[]): string {
  return `${lines.join('\n')}\n`;
}

export function createHuckleberryCsv(...rows: string[]): string {
  return createCsv(HUCKLEBERRY_HEADER, ...rows);
}

function createHuckleberryDay(date: IsoDate): string[] {
  return [
    `Sleep,${date} 19:30,${date} 23:10,03:40,,,,`,
    `Tummy time,${date} 16:00,${date} 16:05,00:05,,,,`,
    `Diaper,${date} 14:10,,yellow,,,"Both, pee:large poo:small",`,
    `Feed,${date} 12:00,,,Formula,Bottle,120ml,`,
    `Pump,${date} 09:30,${date} 09:45,00:15,60ml,,45ml,`,
    `Feed,${date} 06:00,${date} 06:21,00:21,00:14R,Breast,00:07L,`,
  ];
}

/** Returns `dayCount` days, newest first. Each has five entries and one row of tummy time. */
export function createHuckleberryRows(lastDate: IsoDate, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) =>
    createHuckleberryDay(addDays(lastDate, -index)),
  ).flat();
}

/** 152 entries, and 33 rows that are skipped for four reasons. */
export const HUCKLEBERRY_MONTH_CSV = createHuckleberryCsv(
  'Sleep,2027-01-11 01:00,,,,,,',
  'Growth,2027-01-10 23:30,,,4.4kg,54cm,37cm,',
  'Meds,2027-01-10 23:20,,,1drops,Vitamin D,,',
  'Diaper,2027-01-10 23:15,,,,,Dry,',
  'Feed,2027-01-10 23:12,,,Formula,Bottle,1200ml,',
  ...createHuckleberryRows('2027-01-10', 30),
);

/** Twins without birth dates, in files that name no date order and no unit. */
export const BABY_BUDDY_FILES = {
  'Feeding-2027-01-11.csv': createCsv(
    'id,child_id,child_first_name,start,end,type,method,amount,notes',
    '1,1,Mia,1/4/2027 08:00,1/4/2027 08:10,formula,bottle,3.5,',
    '2,2,Leo,1/4/2027 08:20,1/4/2027 08:30,formula,bottle,4,',
    '3,1,Mia,1/4/2027 11:00,1/4/2027 11:20,breast milk,both breasts,,',
  ),
};
