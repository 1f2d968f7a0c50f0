import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error or a request to another host. */
export const test = baseTest.extend({
  async page({ page, baseURL }, runTest) {
    const errors: string[] = [];
    const foreignUrls: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.context().on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith('http') && url.origin !== baseURL) {
        foreignUrls.push(url.href);
      }
    });

    // Against `npm run dev`, this keeps Fast Refresh from reloading the app in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);

    await runTest(page);

    expect(errors, 'uncaught errors').toEqual([]);
    expect(foreignUrls, 'requests to other hosts').toEqual([]);
  },
});

export { expect };
