import { getControl, getVisibleText, openApp, pressControl } from '../support/app';
import { expect, test } from '../support/test';

test('a subscription unlocks Insights, works offline and ends when it expires', async ({
  page,
}) => {
  const diaperChart = page.getByRole('slider', { name: 'Diapers per day' });
  await openApp(page, { scenario: 'newborn' });
  await pressControl(page, 'Insights', 'tab');

  await pressControl(page, 'Subscribe');
  await diaperChart.click();
  await expect(diaperChart).toHaveAttribute('aria-valuetext', /^Fri, Jan 8: \d+ diapers$/);

  await page.goto('/insights?store=offline');
  await expect(diaperChart).toBeVisible();

  await page.goto('/insights?store=expired');
  await expect(getVisibleText(page, 'Your subscription has ended')).toBeVisible();
  await expect(getControl(page, 'Subscribe')).toBeVisible();
});
