import type { TestOptions } from '@test/command-context';
import {
  createBottleFeed,
  createChild,
  createDiaper,
  createNursingFeed,
  createProfile,
  createSession,
  createSleep,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import { deriveSurfaces } from '@test/surface-data';

import type { WidgetPanel } from './widget-panels';
import { findWidgetContent } from './widget-timeline';

const pregnancyProfile = createProfile({ dueDate: '2027-03-22' });
const newborn = { profile: createProfile({ stage: 'newborn' }), children: [createChild()] };
const twins = [createChild(), createChild({ id: 'child-2', name: 'Eli' })];
const nursingFeed = createNursingFeed({ startAt: parseInstant('2027-01-11T11:10') });

/** Returns what a widget shows at `shownAt` if the app stays closed after the default time. */
async function deriveContent(options: TestOptions, shownAt = DEFAULT_NOW) {
  return findWidgetContent((await deriveSurfaces(options)).widgetTimeline, shownAt);
}

async function derivePanel(options: TestOptions, shownAt?: number) {
  return (await deriveContent(options, shownAt)).panels[0];
}

function getRowTexts(panel: WidgetPanel | undefined): string[] | undefined {
  return panel?.rows.map(({ label, value }) => `${label} ${value}`);
}

describe('the pregnancy panel', () => {
  it.each([
    ['2027-01-11T23:59', 'Week 30', '70 days to go'],
    ['2027-01-12T00:00', 'Week 30', '69 days to go'],
    ['2027-03-15T00:00', 'Week 39', '7 days to go'],
    ['2027-03-22T09:00', 'Week 40', 'Due today'],
    ['2027-03-23T09:00', 'Week 40', '1 day past due date'],
  ])('reads at %s, with the app closed, %s and %s', async (shownAt, headline, caption) => {
    const panel = await derivePanel({ profile: pregnancyProfile }, parseInstant(shownAt));

    expect(panel).toMatchObject({ headline, caption });
  });

  it('has no countdown after the last day of the timeline', async () => {
    const profile = createProfile({ dueDate: '2027-09-01' });

    const panel = await derivePanel({ profile }, parseInstant('2027-08-01T09:00'));

    expect(panel?.lockScreenLines).toEqual(['Hello', 'Tap to update', 'Due Sep 1']);
  });

  it.each([
    ['active', 'Timing 12:05 PM'],
    ['hospital', 'Now At hospital'],
  ] as const)('leads to a session that is %s', async (status, expectedRowText) => {
    const profile = { ...pregnancyProfile, stage: 'labor' as const };

    const panel = await derivePanel({ profile, sessions: [createSession({ status })] });

    expect([panel?.url, getRowTexts(panel)?.[0]]).toEqual(['newborn://labor', expectedRowText]);
  });

  it('is absent in the newborn stage even if a due date is stored', async () => {
    const profile = { ...pregnancyProfile, stage: 'newborn' as const };

    const { panels } = await deriveContent({ profile, children: [createChild()] });

    expect(panels.map(({ label }) => label)).toEqual(['Noa']);
  });
});

describe('a child’s panel', () => {
  it('shows the last feed, the next side and the last diaper as clock times', async () => {
    const entries = [nursingFeed, createDiaper({ startAt: parseInstant('2027-01-11T13:35') })];

    const panel = await derivePanel({ ...newborn, entries });

    expect(getRowTexts(panel)).toEqual(['Fed 11:10 AM', 'Next Left', 'Diaper 1:35 PM']);
  });

  it.each([
    ['2027-01-11T23:59', 'Fed 11:10 AM'],
    ['2027-01-12T00:00', 'Fed Mon 11:10 AM'],
    ['2027-01-17T23:59', 'Fed Mon 11:10 AM'],
    ['2027-01-18T00:00', 'Fed Jan 11'],
    ['2027-06-01T12:00', 'Fed Jan 11'],
  ])('reads at %s, with the app closed, "%s"', async (shownAt, expectedRowText) => {
    const panel = await derivePanel({ ...newborn, entries: [nursingFeed] }, parseInstant(shownAt));

    expect(getRowTexts(panel)?.[0]).toBe(expectedRowText);
  });

  it('is asleep since the start of the open sleep', async () => {
    const panel = await derivePanel({ ...newborn, entries: [createSleep({ endAt: null })] });

    expect(panel).toMatchObject({ sky: 'night', headline: 'Asleep', caption: 'Since 12:05 PM' });
  });

  it('is awake since the end of the last sleep', async () => {
    const panel = await derivePanel({ ...newborn, entries: [createSleep()] });

    expect(panel).toMatchObject({ sky: 'day', headline: 'Awake', caption: 'Since 1:05 PM' });
  });

  it('says that nothing is logged yet', async () => {
    const panel = await derivePanel(newborn);

    expect(panel?.lockScreenLines).toEqual(['Noa · Awake', 'No feed yet', 'No diaper yet']);
  });

  it('keeps the next side after a later bottle', async () => {
    const panel = await derivePanel({ ...newborn, entries: [nursingFeed, createBottleFeed()] });

    expect(panel?.lockScreenLines[1]).toBe('Fed 12:05 PM · Next Left');
  });

  it('shows the running side during a feed', async () => {
    const openFeed = createNursingFeed({
      endAt: null,
      activeSide: 'right',
      activeSince: DEFAULT_NOW,
    });

    const panel = await derivePanel({ ...newborn, entries: [openFeed] });

    expect(panel?.lockScreenLines[1]).toBe('Nursing 12:05 PM · Now Right');
  });
});

describe('the widget content', () => {
  it.each([
    ['before Welcome and after "Delete all data"', undefined],
    ['after "Stop pregnancy updates"', createProfile({ dueDate: null })],
  ])('has no panel %s', async (_, profile) => {
    expect((await deriveContent({ profile })).panels).toEqual([]);
  });

  it('keeps the entries of twins apart', async () => {
    const entries = [createBottleFeed({ childId: 'child-2' })];

    const { panels } = await deriveContent({ ...newborn, children: twins, entries });

    expect(panels.map(({ inlineText }) => inlineText)).toEqual([
      'No feed yet · Noa',
      'Fed 12:05 PM · Eli',
    ]);
  });

  it.each([
    [null, 'Pregnancy'],
    ['child-2', 'Eli'],
  ])('selects, beside older children, the panel of %s', async (selectedChildId, expectedLabel) => {
    const profile = { ...pregnancyProfile, selectedChildId };

    const { panels, selectedPanelIndex } = await deriveContent({ profile, children: twins });

    expect(panels[selectedPanelIndex]?.label).toBe(expectedLabel);
  });

  it('follows the dark theme setting', async () => {
    const content = await deriveContent({ profile: createProfile({ theme: 'dark' }) });

    expect(content.isAlwaysDark).toBe(true);
  });

  it('contains no null, which iOS cannot store', async () => {
    const options = { profile: pregnancyProfile, children: twins, entries: [nursingFeed] };

    const { widgetTimeline } = await deriveSurfaces(options);

    expect(JSON.stringify(widgetTimeline)).not.toContain('null');
  });
});
