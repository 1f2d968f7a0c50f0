import type { IsoDate } from './calendar';
import type { LaborPattern } from './contraction-session';
import type { LocaleSettings } from './locale-settings';
import type { StoredRecord } from './stored-record';
import { getRegionalUnits, type UnitPreferences } from './units';

export const PROFILE_ID = 'profile';

export const STAGES = ['pregnancy', 'labor', 'newborn'] as const;
export type Stage = (typeof STAGES)[number];

export const THEME_PREFERENCES = ['auto', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface MedicineReminder {
  id: string;
  childId: string;
  medicineName: string;
  /** Local wall-clock time, in minutes after midnight. */
  minuteOfDay: number;
}

export interface Profile extends StoredRecord, UnitPreferences {
  stage: Stage;
  /** Null outside a pregnancy and after "Stop pregnancy updates". */
  dueDate: IsoDate | null;
  pattern: LaborPattern;
  careProviderPhoneNumber: string | null;
  selectedChildId: string | null;
  theme: ThemePreference;
  /** Enables the ongoing timer notification and the Live Activity. */
  areNotificationsEnabled: boolean;
  /** Delay from the start of the latest feed to its reminder, or null when the reminder is off. */
  feedReminderMinutes: number | null;
  medicineReminders: MedicineReminder[];
  lastBackupAt: number | null;
  createdAt: number;
}

export type ProfileChanges = Partial<Omit<Profile, keyof StoredRecord | 'createdAt'>>;

export function createDefaultProfile(localeSettings: LocaleSettings, now: number): Profile {
  return {
    id: PROFILE_ID,
    stage: 'pregnancy',
    dueDate: null,
    pattern: '511',
    careProviderPhoneNumber: null,
    selectedChildId: null,
    ...getRegionalUnits(localeSettings.regionCode),
    theme: 'auto',
    areNotificationsEnabled: false,
    feedReminderMinutes: null,
    medicineReminders: [],
    lastBackupAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns true during a pregnancy or labor, and false after "Stop pregnancy updates". */
export function isExpecting({ stage, dueDate }: Profile): boolean {
  return stage === 'labor' || (stage === 'pregnancy' && dueDate !== null);
}
