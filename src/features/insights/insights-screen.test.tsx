import { screen } from '@testing-library/react-native';

import type { StoreOutcome } from '@dev/fakes/fake-store-billing';
import { ACTIVE_ENTITLEMENT } from '@test/entitlement-data';
import { createDiaper } from '@test/factories';
import { createNewbornData } from '@test/newborn-data';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@test/render-app';
import { actAndFlush, enterText, findControl, pressControl } from '@test/user-actions';

const STORE_FAILURE_MESSAGE = 'Couldn’t reach the store – try again';
const SUBSCRIBER = { entitlement: ACTIVE_ENTITLEMENT };

function renderWithStore(
  outcome: StoreOutcome,
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  return renderApp({
    ...createNewbornData([createDiaper()]),
    url: '/insights',
    configureServices: ({ storeBilling }) => storeBilling.setOutcome(outcome),
    ...options,
  });
}

/** The paywall's preview has no diaper chart, so only a subscriber sees it. */
function findCharts() {
  return screen.findByLabelText('Diapers per day');
}

function readEntitlements(app: RenderedApp) {
  return app.getRuntime().database.entitlement.findAll();
}

beforeEach(() => {
  // The app logs every store failure.
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('paywall', () => {
  it("shows the store's price of each plan", async () => {
    await renderWithStore('purchased');

    expect(await findControl('Yearly, $24.99 a year', 'radio')).toBeChecked();
    expect(await findControl('Monthly, $3.99 a month', 'radio')).not.toBeChecked();
  });

  it('labels each preview chart as sample data', async () => {
    await renderWithStore('purchased');

    expect(await screen.findAllByText('Sample data')).toHaveLength(2);
  });

  it('states the renewal terms of the selected plan', async () => {
    await renderWithStore('purchased');

    await pressControl(/^Monthly/, 'radio');

    expect(
      screen.getByText('Renews automatically at $3.99 a month until you cancel.'),
    ).toBeOnTheScreen();
  });

  it('buys the selected plan', async () => {
    const app = await renderWithStore('purchased');
    const requestPurchase = jest.spyOn(app.services.storeBilling, 'requestPurchase');
    await pressControl(/^Monthly/, 'radio');

    await pressControl('Subscribe');

    expect(requestPurchase.mock.calls).toEqual([['monthly']]);
  });

  it.each([
    ['Terms of use', /^A subscription unlocks Insights/],
    ['Privacy policy', /^Everything you log is stored only on this phone/],
  ])('opens the %s', async (title, expectedText) => {
    await renderWithStore('purchased');

    await pressControl(title, 'link');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it.each(['cancelled', 'refused'] as const)(
    'returns to Home with no change when %s',
    async (outcome) => {
      const app = await renderWithStore(outcome);

      await pressControl('Subscribe');

      expect(await findControl('Home', 'tab')).toBeSelected();
      expect(await readEntitlements(app)).toEqual([]);
    },
  );

  it('says that a refused purchase did not go through', async () => {
    await renderWithStore('refused');

    await pressControl('Subscribe');

    expect(await screen.findByText('The purchase didn’t go through.')).toBeOnTheScreen();
  });

  it('returns to Home again after a second cancellation', async () => {
    const app = await renderWithStore('cancelled');
    await pressControl('Subscribe');
    await app.advanceTime(1000);
    await pressControl('Insights', 'tab');

    await pressControl('Subscribe');

    expect(await findControl('Home', 'tab')).toBeSelected();
  });

  it('stays on the paywall when the connection drops', async () => {
    const app = await renderWithStore('purchased');
    await findControl('Subscribe');
    app.services.storeBilling.setOutcome('offline');

    await pressControl('Subscribe');

    expect(await screen.findByText(STORE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(await findControl('Insights', 'tab')).toBeSelected();
  });

  it('still shows a pending purchase after a relaunch', async () => {
    const app = await renderWithStore('pending');
    await pressControl('Subscribe');

    await app.relaunch({ url: '/insights' });

    expect(await screen.findByText(/waiting for approval or payment/)).toBeOnTheScreen();
  });

  it('unlocks the charts when a pending purchase is approved', async () => {
    const app = await renderWithStore('pending');
    await pressControl('Subscribe');
    await screen.findByText('Almost there');

    await actAndFlush(app.services.storeBilling.deliverPurchase);

    expect(await findCharts()).toBeOnTheScreen();
  });

  it('recovers with Try again when the entitlement cannot be saved', async () => {
    const app = await renderWithStore('purchased');
    app.services.sqliteDriver.faults.failWrites = true;
    await pressControl('Subscribe');
    await screen.findByText(/this phone couldn’t save it/);
    app.services.sqliteDriver.faults.failWrites = false;

    await pressControl('Try again');

    expect(await findCharts()).toBeOnTheScreen();
  });
});

describe('store check', () => {
  it('shows that prices are loading, then the failure after 5 s', async () => {
    await renderWithStore('slow');

    expect(await screen.findByText('Loading prices…')).toBeOnTheScreen();
    expect(await screen.findByText(STORE_FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it('keeps the charts of a subscriber when the store is slow', async () => {
    await renderWithStore('slow', SUBSCRIBER);

    await screen.findByText(STORE_FAILURE_MESSAGE);

    expect(await findCharts()).toBeOnTheScreen();
  });

  it('shows the charts offline with a cached entitlement', async () => {
    await renderWithStore('offline', SUBSCRIBER);

    expect(await findCharts()).toBeOnTheScreen();
    expect(screen.queryByText(STORE_FAILURE_MESSAGE)).not.toBeOnTheScreen();
  });

  it('offers the plans after Try again once the phone is back online', async () => {
    const app = await renderWithStore('offline');
    await screen.findByText(STORE_FAILURE_MESSAGE);
    app.services.storeBilling.setOutcome('purchased');

    await pressControl('Try again');

    expect(await findControl('Subscribe')).toBeOnTheScreen();
  });

  it('shows the paywall when the subscription expired in the background', async () => {
    const app = await renderWithStore('subscribed', SUBSCRIBER);
    await findCharts();
    app.services.storeBilling.setOutcome('expired');

    await app.returnToForeground();

    expect(await screen.findByText('Your subscription has ended')).toBeOnTheScreen();
  });

  it('finishes a leftover transaction at launch without Insights being opened', async () => {
    const app = await renderWithStore('purchased', {
      url: '/',
      configureServices: ({ storeBilling }) => storeBilling.deliverPurchase(),
    });

    expect(await readEntitlements(app)).toMatchObject([{ pro: true }]);
    expect(app.services.storeBilling.hasUnfinishedTransaction()).toBe(false);
  });
});

describe('restore', () => {
  it('unlocks the charts from the paywall', async () => {
    await renderWithStore('restorable');

    await pressControl('Restore purchases');

    expect(await findCharts()).toBeOnTheScreen();
  });

  it.each([
    ['restorable', 'Purchase restored. Insights is unlocked.'],
    ['purchased', /^Nothing to restore/],
    ['offline', STORE_FAILURE_MESSAGE],
  ] as const)('in Settings with the outcome %s says "%s"', async (outcome, expectedText) => {
    await renderWithStore(outcome, { url: '/settings' });

    await pressControl('Restore purchases');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('recovers the purchase after "Delete all data"', async () => {
    const app = await renderWithStore('subscribed', { ...SUBSCRIBER, url: '/settings' });
    await pressControl('Delete all data');
    await enterText(/DELETE/, 'DELETE');
    await pressControl('Delete everything');
    await pressControl('Baby is here');
    await pressControl('Save');
    await pressControl('Settings', 'tab');

    await pressControl('Restore purchases');

    expect(await readEntitlements(app)).toMatchObject([{ pro: true }]);
  });
});
