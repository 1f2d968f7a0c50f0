import type { TestOptions } from '@test/command-context';
import {
  createChild,
  createContraction,
  createNursingFeed,
  createProfile,
  createSession,
  createSleep,
} from '@test/factories';
import { parseInstant } from '@test/instants';
import { deriveSurfaces } from '@test/surface-data';

const START_AT = parseInstant('2027-01-11T13:50');
const laborProfile = createProfile({ stage: 'labor', areNotificationsEnabled: true });
const newbornProfile = createProfile({ stage: 'newborn', areNotificationsEnabled: true });
const openSleep = createSleep({ id: 'sleep-1', startAt: START_AT, endAt: null });
const pausedFeed = createNursingFeed({
  startAt: START_AT,
  endAt: null,
  leftSeconds: 300,
  rightSeconds: 14,
});

async function deriveLaborTimers(options: TestOptions) {
  const surfaces = await deriveSurfaces({
    profile: laborProfile,
    sessions: [createSession()],
    ...options,
  });
  return surfaces.timers;
}

async function deriveChildTimers(options: TestOptions) {
  const surfaces = await deriveSurfaces({
    profile: newbornProfile,
    children: [createChild()],
    ...options,
  });
  return surfaces.timers;
}

describe('the timer of a contraction session', () => {
  it('counts from the start of the open contraction', async () => {
    const entries = [createContraction({ startAt: START_AT, endAt: null })];

    expect(await deriveLaborTimers({ entries })).toEqual([
      {
        id: 'session-1',
        activity: 'contraction',
        title: 'Contraction',
        detail: 'Since 1:50 PM',
        clock: { status: 'running', zeroAt: START_AT },
        url: 'newborn://labor',
        isAlwaysDark: false,
      },
    ]);
  });

  it('counts from the last start between contractions', async () => {
    const entries = [createContraction({ startAt: START_AT, endAt: START_AT + 64_000 })];

    expect(await deriveLaborTimers({ entries })).toMatchObject([
      {
        title: 'Between contractions',
        detail: 'Last at 1:50 PM · 1:04 long',
        clock: { zeroAt: START_AT },
      },
    ]);
  });

  it('counts from the start of a session that has no contraction', async () => {
    expect(await deriveLaborTimers({})).toMatchObject([
      { title: 'Timing contractions', detail: 'Since 12:05 PM' },
    ]);
  });

  it.each(['hospital', 'ended'] as const)('is absent when the status is %s', async (status) => {
    expect(await deriveLaborTimers({ sessions: [createSession({ status })] })).toEqual([]);
  });
});

describe('the timers of a child', () => {
  it('names the child who is asleep', async () => {
    expect(await deriveChildTimers({ entries: [openSleep] })).toMatchObject([
      { title: 'Noa is asleep', detail: 'Since 1:50 PM', url: 'newborn://child?childId=child-1' },
    ]);
  });

  it('adds the weekday to a start on an earlier day', async () => {
    const now = parseInstant('2027-01-12T01:00');

    const [timer] = await deriveChildTimers({ entries: [openSleep], now });

    expect(timer?.detail).toBe('Since Mon 1:50 PM');
  });

  it('leaves pauses out of a running nursing clock', async () => {
    const activeSince = parseInstant('2027-01-11T14:00');
    const entries = [{ ...pausedFeed, activeSide: 'right' as const, activeSince }];

    expect(await deriveChildTimers({ entries })).toMatchObject([
      {
        title: 'Noa is nursing',
        detail: 'Right side · Started 1:50 PM',
        clock: { status: 'running', zeroAt: parseInstant('2027-01-11T13:54:46') },
      },
    ]);
  });

  it('stops the clock of a paused feed', async () => {
    expect(await deriveChildTimers({ entries: [pausedFeed] })).toMatchObject([
      { detail: 'Paused · Started 1:50 PM', clock: { status: 'paused', text: '5:14' } },
    ]);
  });

  it('gives each unnamed twin a numbered timer and its own link', async () => {
    const children = [createChild({ name: null }), createChild({ id: 'child-2', name: null })];
    const entries = [openSleep, { ...pausedFeed, childId: 'child-2' }];

    expect(await deriveChildTimers({ children, entries })).toMatchObject([
      { title: 'Baby 1 is asleep', url: 'newborn://child?childId=child-1' },
      { title: 'Baby 2 is nursing', url: 'newborn://nursing?childId=child-2' },
    ]);
  });

  it('shows an older child’s sleep beside a contraction session', async () => {
    const timers = await deriveLaborTimers({ children: [createChild()], entries: [openSleep] });

    expect(timers.map(({ activity }) => activity)).toEqual(['contraction', 'sleep']);
  });

  it('is empty when notifications are off', async () => {
    const profile = createProfile({ stage: 'newborn' });

    expect(await deriveChildTimers({ profile, entries: [openSleep] })).toEqual([]);
  });
});
