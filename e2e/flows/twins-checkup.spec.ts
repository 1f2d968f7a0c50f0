import type { Page } from '@playwright/test';

import {
  enterText,
  freezeClock,
  getControl,
  getVisibleText,
  openApp,
  pressControl,
} from '../support/app';
import { downloadFile } from '../support/download-file';
import { readHistoryLines } from '../support/history';
import { expect, test } from '../support/test';

/** Each day has other durations, so that a row of the wrong day or twin cannot match. */
const WEEK = [
  { date: '2027-01-11', label: 'Mon, Jan 11', nursingMinutes: 11, sleepMinutes: 41 },
  { date: '2027-01-12', label: 'Tue, Jan 12', nursingMinutes: 12, sleepMinutes: 42 },
  { date: '2027-01-13', label: 'Wed, Jan 13', nursingMinutes: 13, sleepMinutes: 43 },
  { date: '2027-01-14', label: 'Thu, Jan 14', nursingMinutes: 14, sleepMinutes: 44 },
  { date: '2027-01-15', label: 'Fri, Jan 15', nursingMinutes: 15, sleepMinutes: 45 },
  { date: '2027-01-16', label: 'Sat, Jan 16', nursingMinutes: 16, sleepMinutes: 46 },
  { date: '2027-01-17', label: 'Sun, Jan 17', nursingMinutes: 17, sleepMinutes: 47 },
];
type WeekDay = (typeof WEEK)[number];

// The window is tall enough for History to render the whole week.
test.use({ viewport: { width: 390, height: 2200 } });

async function expectConfirmation(page: Page, text: string): Promise<void> {
  await expect(getVisibleText(page, new RegExp(`^${text}`))).toBeVisible();
}

async function selectChild(page: Page, name: string): Promise<void> {
  await pressControl(page, name, 'tab');
  await expect(getControl(page, name, 'tab')).toHaveAttribute('aria-selected', 'true');
}

async function addEntry(page: Page, type: string, name: string, values: Record<string, string>) {
  await pressControl(page, 'Add entry');
  await pressControl(page, type);
  for (const [label, text] of Object.entries(values)) {
    await enterText(page, label, text);
  }
  await pressControl(page, 'Save');
  await expectConfirmation(page, `${type} saved for ${name}`);
}

/** Eli sleeps while Noa nurses, and each has one diaper. Eli is selected before and after. */
async function logDay(page: Page, { date, nursingMinutes, sleepMinutes }: WeekDay): Promise<void> {
  await freezeClock(page, `${date}T16:00`);
  await pressControl(page, 'Sleep, Tap to start');
  await expectConfirmation(page, 'Sleep started for Eli');
  await selectChild(page, 'Noa');
  await pressControl(page, /^Left/);
  await expectConfirmation(page, 'Nursing started for Noa');
  await expect(getControl(page, 'Eli is asleep')).toBeVisible();

  await freezeClock(page, `${date}T16:${nursingMinutes}`);
  await pressControl(page, 'Done');
  await expectConfirmation(page, 'Nursing saved for Noa');
  await pressControl(page, 'Wet');
  await expectConfirmation(page, 'Diaper saved for Noa');

  await freezeClock(page, `${date}T16:${sleepMinutes}`);
  await selectChild(page, 'Eli');
  await pressControl(page, 'Sleep, Tap to end');
  await expectConfirmation(page, 'Sleep saved for Eli');
  await pressControl(page, 'Both');
  await expectConfirmation(page, 'Diaper saved for Eli');
  await pressControl(page, /^Bottle, Log 2 oz/);
  await expectConfirmation(page, 'Bottle saved for Eli');
}

/** Returns the totals under History's day headers that match `pattern`, oldest first. */
async function readHistoryTotals(page: Page, pattern: RegExp): Promise<string[]> {
  return (await readHistoryLines(page)).filter((line) => pattern.test(line)).reverse();
}

async function expectHistoryTotals(page: Page, filter: string, pattern: RegExp, totals: string[]) {
  await pressControl(page, filter, 'radio');
  await expect.poll(() => readHistoryTotals(page, pattern)).toEqual(totals);
}

/** Shares the selected child's report, and returns its file name and the cells of its tables. */
async function shareReport(page: Page) {
  await pressControl(page, 'Add an entry');
  await pressControl(page, 'Checkup report');
  const { name, text } = await downloadFile(page, 'Share PDF');
  await pressControl(page, 'Back');
  const rows = await page.evaluate((html) => {
    const report = new DOMParser().parseFromString(html, 'text/html');
    return Array.from(report.querySelectorAll<HTMLTableRowElement>('tbody tr'), ({ cells }) =>
      Array.from(cells, ({ textContent }) => textContent.replace(/\s/g, ' ')),
    );
  }, text);
  return { name, dayRows: rows.slice(0, WEEK.length), itemRows: rows.slice(WEEK.length) };
}

test('a family logs a week for twins and shares reports with the figures of History', async ({
  page,
}) => {
  test.slow();
  await openApp(page);

  await test.step('birth, weights and a first bottle', async () => {
    await freezeClock(page, '2027-01-11T15:00');
    await pressControl(page, 'Baby is here');
    await enterText(page, 'Name', 'Noa');
    await pressControl(page, 'Add another baby');
    await enterText(page, 'Baby 2 name', 'Eli');
    await pressControl(page, 'Save');
    await addEntry(page, 'Growth', 'Noa', { Pounds: '6', Ounces: '4' });
    await freezeClock(page, '2027-01-11T15:10');
    await addEntry(page, 'Medicine', 'Noa', { Name: 'Vitamin D', Dose: '1 drop' });
    await freezeClock(page, '2027-01-11T15:20');
    await selectChild(page, 'Eli');
    await addEntry(page, 'Growth', 'Eli', { Pounds: '5', Ounces: '10' });
    await freezeClock(page, '2027-01-11T15:30');
    await addEntry(page, 'Temperature', 'Eli', { Reading: '98.6' });
    await freezeClock(page, '2027-01-11T15:40');
    await addEntry(page, 'Bottle', 'Eli', { Amount: '2' });
  });

  for (const day of WEEK) {
    await test.step(day.label, () => logDay(page, day));
  }

  await test.step('Eli’s History and report', async () => {
    const bottleCounts = [2, 1, 1, 1, 1, 1, 1];
    await freezeClock(page, '2027-01-17T18:00');
    await pressControl(page, 'History', 'tab');
    await expectHistoryTotals(page, 'Diaper', /^\d feeds? /, [
      '2 feeds · 41 min · 1 diaper',
      ...WEEK.slice(1).map(({ sleepMinutes }) => `1 feed · ${sleepMinutes} min · 1 diaper`),
    ]);
    expect(await readHistoryTotals(page, /wet/)).toEqual(WEEK.map(() => '1 wet · 1 dirty'));
    await expectHistoryTotals(
      page,
      'Bottle',
      /by bottle$/,
      bottleCounts.map((count) => `${2 * count} oz by bottle`),
    );

    expect(await shareReport(page)).toEqual({
      name: 'Checkup report Eli 2027-01-17.pdf.html',
      dayRows: [
        ['Mon, Jan 11', '2', '–', '4 oz', '1 h 1 min', '1', '1', '41 min'],
        ...WEEK.slice(1).map(({ label, sleepMinutes }) => [
          label,
          '1',
          '–',
          '2 oz',
          '24 h 1 min',
          '1',
          '1',
          `${sleepMinutes} min`,
        ]),
      ],
      itemRows: [
        ['Jan 11, 2027', '5 lb 10 oz', 'At birth'],
        ['Jan 11, 3:30 PM', '98.6 °F', ''],
      ],
    });
  });

  await test.step('Noa’s History and report', async () => {
    await freezeClock(page, '2027-01-17T18:05');
    await selectChild(page, 'Noa');
    await expectHistoryTotals(
      page,
      'Diaper',
      /wet/,
      WEEK.map(() => '1 wet · 0 dirty'),
    );
    expect(await readHistoryTotals(page, /^\d feeds? /)).toEqual(
      WEEK.map(() => '1 feed · 1 diaper'),
    );
    await expectHistoryTotals(
      page,
      'Nursing',
      /nursing$/,
      WEEK.map(({ nursingMinutes }) => `${nursingMinutes} min nursing`),
    );

    expect(await shareReport(page)).toEqual({
      name: 'Checkup report Noa 2027-01-17.pdf.html',
      dayRows: [
        ['Mon, Jan 11', '1', '11 min', '–', '–', '1', '0', '–'],
        ...WEEK.slice(1).map(({ label, nursingMinutes }) => [
          label,
          '1',
          `${nursingMinutes} min`,
          '–',
          '24 h',
          '1',
          '0',
          '–',
        ]),
      ],
      itemRows: [
        ['Jan 11, 2027', '6 lb 4 oz', 'At birth'],
        ['Jan 11, 3:10 PM', 'Vitamin D · 1 drop', '1 dose in this period'],
      ],
    });
  });
});
