import type { Child } from '@/domain/child';
import type { ContractionSession } from '@/domain/contraction-session';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/duration';
import type {
  BottleFeed,
  Contraction,
  Diaper,
  GrowthMeasurement,
  MedicineDose,
  NursingFeed,
  PumpSession,
  Sleep,
  TemperatureReading,
} from '@/domain/entry';
import { createDefaultProfile, type Profile } from '@/domain/profile';

import { DEFAULT_LOCALE_SETTINGS } from './fake-localization';
import { DEFAULT_NOW } from './instants';

export const CHILD_ID = 'child-1';
export const SESSION_ID = 'session-1';

const DEFAULT_START_AT = DEFAULT_NOW - 2 * MS_PER_HOUR;
let entryCount = 0;

function createBaseFields(startAt = DEFAULT_START_AT) {
  entryCount += 1;
  return { id: `entry-${entryCount}`, startAt, note: null, updatedAt: startAt };
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return { ...createDefaultProfile(DEFAULT_LOCALE_SETTINGS, DEFAULT_START_AT), ...overrides };
}

export function createChild(overrides: Partial<Child> = {}): Child {
  const timestamps = { createdAt: DEFAULT_START_AT, updatedAt: DEFAULT_START_AT };
  return { id: CHILD_ID, name: 'Noa', birthDate: '2026-12-19', ...timestamps, ...overrides };
}

export function createSession(overrides: Partial<ContractionSession> = {}): ContractionSession {
  return {
    id: SESSION_ID,
    startedAt: DEFAULT_START_AT,
    endedAt: null,
    status: 'active',
    pattern: '511',
    patternMetAt: null,
    watersBrokeAt: null,
    updatedAt: DEFAULT_START_AT,
    ...overrides,
  };
}

export function createContraction(overrides: Partial<Contraction> = {}): Contraction {
  const base = createBaseFields(overrides.startAt);
  const endAt = base.startAt + MS_PER_MINUTE;
  return {
    ...base,
    type: 'contraction',
    childId: null,
    sessionId: SESSION_ID,
    endAt,
    ...overrides,
  };
}

export function createNursingFeed(overrides: Partial<NursingFeed> = {}): NursingFeed {
  const base = createBaseFields(overrides.startAt);
  return {
    ...base,
    type: 'nursing',
    childId: CHILD_ID,
    endAt: base.startAt + 18 * MS_PER_MINUTE,
    leftSeconds: 600,
    rightSeconds: 480,
    activeSide: 'none',
    activeSince: null,
    firstSide: 'left',
    lastSide: 'right',
    ...overrides,
  };
}

export function createBottleFeed(overrides: Partial<BottleFeed> = {}): BottleFeed {
  const base = createBaseFields(overrides.startAt);
  const values = { amountMl: 90, contents: 'breastmilk' } as const;
  return { ...base, type: 'bottle', childId: CHILD_ID, ...values, ...overrides };
}

export function createPumpSession(overrides: Partial<PumpSession> = {}): PumpSession {
  const base = createBaseFields(overrides.startAt);
  const values = { leftMl: null, rightMl: null, totalMl: 120, durationMinutes: 15 };
  return { ...base, type: 'pump', childId: null, ...values, ...overrides };
}

export function createSleep(overrides: Partial<Sleep> = {}): Sleep {
  const base = createBaseFields(overrides.startAt);
  const endAt = base.startAt + MS_PER_HOUR;
  return { ...base, type: 'sleep', childId: CHILD_ID, endAt, ...overrides };
}

export function createDiaper(overrides: Partial<Diaper> = {}): Diaper {
  const base = createBaseFields(overrides.startAt);
  return {
    ...base,
    type: 'diaper',
    childId: CHILD_ID,
    kind: 'wet',
    stoolColor: null,
    ...overrides,
  };
}

export function createGrowthMeasurement(
  overrides: Partial<GrowthMeasurement> = {},
): GrowthMeasurement {
  const base = createBaseFields(overrides.startAt);
  const values = { weightGrams: 3400, lengthCm: null, headCircumferenceCm: null };
  return { ...base, type: 'growth', childId: CHILD_ID, ...values, ...overrides };
}

export function createMedicineDose(overrides: Partial<MedicineDose> = {}): MedicineDose {
  const base = createBaseFields(overrides.startAt);
  const values = { name: 'Vitamin D', dose: '1 drop' };
  return { ...base, type: 'medicine', childId: CHILD_ID, ...values, ...overrides };
}

export function createTemperatureReading(
  overrides: Partial<TemperatureReading> = {},
): TemperatureReading {
  const base = createBaseFields(overrides.startAt);
  return { ...base, type: 'temperature', childId: CHILD_ID, temperatureCelsius: 37, ...overrides };
}
