import { screen } from '@testing-library/react-native';

import { createChild, createContraction, createProfile, createSession } from '@test/factories';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@test/render-app';
import { actAndFlush, enterText, findControl, pressControl } from '@test/user-actions';

const children = [createChild(), createChild({ id: 'child-2', name: 'Eli' })];
const twins = {
  profile: createProfile({ stage: 'newborn', selectedChildId: 'child-1' }),
  children,
};
const labor = {
  profile: createProfile({ stage: 'labor', dueDate: '2027-01-14' }),
  sessions: [createSession()],
  entries: [createContraction()],
};

async function launchWithLink(url: string, options: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderApp({
    ...options,
    configureServices: ({ linkSource }) => linkSource.emitLink(url),
  });
  await actAndFlush();
  return app;
}

function tapLink({ services }: RenderedApp, url: string): Promise<void> {
  return actAndFlush(() => services.linkSource.emitLink(url));
}

describe('a link that launches the app', () => {
  it('shows the linked twin’s Home', async () => {
    await launchWithLink('newborn://child?childId=child-2', twins);

    expect(await findControl('Eli', 'tab')).toBeSelected();
  });

  it('opens the Nursing screen of the linked twin', async () => {
    const app = await launchWithLink('newborn://nursing?childId=child-2', twins);

    await pressControl(/^Left/);

    expect(await findControl('Done')).toBeOnTheScreen();
    expect(await app.readEntries()).toMatchObject([{ type: 'nursing', childId: 'child-2' }]);
  });

  it('opens the Medicine sheet with the name filled in', async () => {
    const app = await launchWithLink(
      'newborn://medicine?childId=child-2&medicineName=Vitamin+D',
      twins,
    );

    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ name: 'Vitamin D', childId: 'child-2' }]);
  });

  it('has Home beneath the sheet', async () => {
    await launchWithLink('newborn://diaper?childId=child-2', twins);

    await pressControl('Close');

    expect(await findControl('Eli', 'tab')).toBeSelected();
  });

  it('opens one timer above Home during a session', async () => {
    await launchWithLink('newborn://labor', labor);

    await pressControl('Back');

    expect(await findControl('Home', 'tab')).toBeSelected();
  });

  it('shows an older child’s Home instead of the timer', async () => {
    await launchWithLink('newborn://child?childId=child-1', { ...labor, children });

    expect(await findControl('Noa', 'tab')).toBeSelected();
  });

  it('shows Welcome on a fresh install', async () => {
    await launchWithLink('newborn://nursing?childId=child-1', {});

    expect(await findControl(/pregnant/)).toBeOnTheScreen();
  });
});

describe('a link while the app is open', () => {
  it.each([
    'newborn://child?childId=child-2',
    'newborn://nursing?childId=child-2',
    'newborn://diaper?childId=child-2&kind=wet',
    'newborn://medicine?childId=child-2&medicineName=Iron',
    'newborn://labor',
  ])('writes nothing for %s', async (url) => {
    const app = await renderApp(twins);
    const handleWrite = jest.fn();
    app.getRuntime().database.subscribeToChanges(handleWrite);

    await tapLink(app, url);

    expect(handleWrite).not.toHaveBeenCalled();
  });

  it.each([
    ['is unknown', 'newborn://delete-all-data'],
    ['names a removed child', 'newborn://nursing?childId=removed'],
    ['names a session that has ended', 'newborn://labor'],
  ])('opens Home when it %s', async (_, url) => {
    const app = await renderApp({ ...twins, url: '/settings' });

    await tapLink(app, url);

    expect(await findControl('Home', 'tab')).toBeSelected();
  });

  it('closes the screens above the tabs', async () => {
    const app = await renderApp({ ...twins, url: '/settings' });
    await pressControl('Reminders, Off');

    await tapLink(app, 'newborn://child?childId=child-2');

    expect(await findControl('Eli', 'tab')).toBeSelected();
    expect(screen.queryByText('Feed reminder', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the Hospital screen for a session at the hospital', async () => {
    const app = await renderApp({
      ...labor,
      sessions: [createSession({ status: 'hospital' })],
      url: '/settings',
    });

    await tapLink(app, 'newborn://labor');

    expect(await findControl('Baby is here')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('shows the pregnancy beside an older child', async () => {
    const profile = createProfile({ dueDate: '2027-03-22', selectedChildId: 'child-1' });
    const app = await renderApp({ profile, children });

    await tapLink(app, 'newborn://pregnancy');

    expect(screen.getByText('70 days to go')).toBeOnTheScreen();
  });

  it('lets the switcher return to the stored child', async () => {
    const app = await renderApp(twins);
    await tapLink(app, 'newborn://child?childId=child-2');

    await pressControl('Noa', 'tab');

    expect(await findControl('Noa', 'tab')).toBeSelected();
  });
});

describe('a link over a form with unsaved input', () => {
  async function tapLinkOverForm(): Promise<RenderedApp> {
    const app = await renderApp(twins);
    await pressControl('Add entry');
    await pressControl(/^Medicine/);
    await enterText('Name', 'Iron');
    await tapLink(app, 'newborn://nursing?childId=child-2');
    return app;
  }

  it('leaves the form its input and its child when the user keeps editing', async () => {
    const app = await tapLinkOverForm();

    await pressControl('Keep editing');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ name: 'Iron', childId: 'child-1' }]);
  });

  it('opens after the user discards the input', async () => {
    await tapLinkOverForm();

    await pressControl('Discard');

    expect(await screen.findByText('Nursing · Eli')).toBeOnTheScreen();
  });

  it('has expired when the form is saved a minute later', async () => {
    const app = await tapLinkOverForm();
    await pressControl('Keep editing');
    await app.advanceTime(60_000);

    await pressControl('Save');

    expect(await findControl('Noa', 'tab')).toBeSelected();
  });
});

describe('an unknown route', () => {
  it('opens Home', async () => {
    await renderApp({ ...twins, url: '/no-such-screen' });

    expect(await findControl('Home', 'tab')).toBeSelected();
  });

  it('opens Welcome on a fresh install', async () => {
    await renderApp({ url: '/no-such-screen' });

    expect(await findControl(/pregnant/)).toBeOnTheScreen();
  });
});
