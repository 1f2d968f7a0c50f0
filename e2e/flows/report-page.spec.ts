import { readFileSync } from 'node:fs';

import { MS_PER_HOUR } from '@/domain/duration';
import {
  createChild,
  createGrowthMeasurement,
  createMedicineDose,
  createTemperatureReading,
} from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';

import { openApp, pressControl } from '../support/app';
import { createCheckupData } from '../support/checkup-data';
import { expect, test } from '../support/test';

const LONG_TEXT = 'A long text that goes on. '.repeat(4);
const EXTRA_ENTRIES = Array.from({ length: 20 }, (_, index) => {
  const fields = { startAt: DEFAULT_NOW - index * MS_PER_HOUR, note: `${LONG_TEXT}\n${LONG_TEXT}` };
  return [
    createGrowthMeasurement(fields),
    createMedicineDose({ ...fields, name: `${index} ${LONG_TEXT}` }),
    createTemperatureReading(fields),
  ];
}).flat();

const PAPER_SIZES = {
  A4: { format: 'A4' },
  Letter: { format: 'Letter' },
  // WebKit prints 1.25 CSS pixels per point, where Chromium prints 1.33.
  'WebKit Letter': { width: 765, height: 990 },
};

for (const [paperName, paperSize] of Object.entries(PAPER_SIZES)) {
  test(`the fullest report prints on one ${paperName} page`, async ({ page }, testInfo) => {
    const children = [createChild({ name: 'W'.repeat(40) })];
    await openApp(page, {
      data: { ...createCheckupData(EXTRA_ENTRIES), children },
      path: '/report',
    });
    await pressControl(page, '14 days', 'radio');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressControl(page, 'Share PDF'),
    ]);
    const printPage = await page.context().newPage();
    await printPage.setContent(readFileSync(await download.path(), 'utf8'));

    const pdf = await printPage.pdf({ ...paperSize, path: testInfo.outputPath('report.pdf') });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
