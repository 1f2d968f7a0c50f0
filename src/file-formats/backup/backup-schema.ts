import { z } from 'zod/v3';

import { isIsoDate } from '@/domain/calendar';
import type { Child } from '@/domain/child';
import {
  type ContractionSession,
  LABOR_PATTERNS,
  SESSION_STATUSES,
} from '@/domain/contraction-session';
import {
  BOTTLE_CONTENTS,
  DIAPER_KINDS,
  type Entry,
  NURSING_SIDES,
  STOOL_COLORS,
} from '@/domain/entry';
import { INSTANT_RANGE, validateEntryValues } from '@/domain/entry-validation';
import { type Profile, PROFILE_ID, STAGES, THEME_PREFERENCES } from '@/domain/profile';
import type { Tombstone } from '@/domain/stored-record';
import { MEASUREMENT_SYSTEMS, TEMPERATURE_UNITS, VOLUME_UNITS } from '@/domain/units';

// `zod/v3` is used because Metro bundles every locale of the default entry point.

const id = z.string().min(1).max(100);
const instant = z.number().int().min(INSTANT_RANGE.minimum).max(INSTANT_RANGE.maximum);
const isoDate = z.string().refine(isIsoDate);
const optionalNumber = z.number().nullable();
const optionalText = z.string().nullable();
const side = z.enum(NURSING_SIDES);

const entryFields = {
  id,
  updatedAt: instant,
  startAt: instant,
  note: optionalText,
  importId: z.string().optional(),
};
const childEntryFields = { ...entryFields, childId: id };
const parentEntryFields = { ...entryFields, childId: z.null() };

export const entrySchema: z.ZodType<Entry> = z
  .discriminatedUnion('type', [
    z.object({
      ...parentEntryFields,
      type: z.literal('contraction'),
      sessionId: id,
      endAt: instant.nullable(),
    }),
    z.object({
      ...childEntryFields,
      type: z.literal('nursing'),
      endAt: instant.nullable(),
      leftSeconds: z.number(),
      rightSeconds: z.number(),
      activeSide: z.enum([...NURSING_SIDES, 'none']),
      activeSince: instant.nullable(),
      firstSide: side.nullable(),
      lastSide: side.nullable(),
    }),
    z.object({
      ...childEntryFields,
      type: z.literal('bottle'),
      amountMl: optionalNumber,
      contents: z.enum(BOTTLE_CONTENTS).nullable(),
    }),
    z.object({
      ...parentEntryFields,
      type: z.literal('pump'),
      leftMl: optionalNumber,
      rightMl: optionalNumber,
      totalMl: optionalNumber,
      durationMinutes: optionalNumber,
    }),
    z.object({ ...childEntryFields, type: z.literal('sleep'), endAt: instant.nullable() }),
    z.object({
      ...childEntryFields,
      type: z.literal('diaper'),
      kind: z.enum(DIAPER_KINDS),
      stoolColor: z.enum(STOOL_COLORS).nullable(),
    }),
    z.object({
      ...childEntryFields,
      type: z.literal('growth'),
      weightGrams: optionalNumber,
      lengthCm: optionalNumber,
      headCircumferenceCm: optionalNumber,
    }),
    z.object({
      ...childEntryFields,
      type: z.literal('medicine'),
      name: z.string(),
      dose: optionalText,
    }),
    z.object({
      ...childEntryFields,
      type: z.literal('temperature'),
      temperatureCelsius: z.number(),
    }),
  ])
  .refine((entry) => validateEntryValues(entry).length === 0);

export const tombstoneSchema: z.ZodType<Tombstone> = z.object({ id, deletedAt: instant });

export const childSchema: z.ZodType<Child> = z.object({
  id,
  updatedAt: instant,
  name: optionalText,
  birthDate: isoDate,
  createdAt: instant,
  mergedIds: z.array(id).optional(),
});

export const sessionSchema: z.ZodType<ContractionSession> = z.object({
  id,
  updatedAt: instant,
  startedAt: instant,
  endedAt: instant.nullable(),
  status: z.enum(SESSION_STATUSES),
  pattern: z.enum(LABOR_PATTERNS),
  patternMetAt: instant.nullable(),
  watersBrokeAt: instant.nullable(),
});

const profileSchema: z.ZodType<Profile> = z.object({
  id: z.literal(PROFILE_ID),
  updatedAt: instant,
  stage: z.enum(STAGES),
  dueDate: isoDate.nullable(),
  pattern: z.enum(LABOR_PATTERNS),
  careProviderPhoneNumber: optionalText,
  selectedChildId: id.nullable(),
  volumeUnit: z.enum(VOLUME_UNITS),
  measurementSystem: z.enum(MEASUREMENT_SYSTEMS),
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
  theme: z.enum(THEME_PREFERENCES),
  areNotificationsEnabled: z.boolean(),
  feedReminderMinutes: z.number().int().positive().nullable(),
  medicineReminders: z.array(
    z.object({
      id,
      childId: id,
      medicineName: z.string(),
      minuteOfDay: z.number().int().min(0).max(1439),
    }),
  ),
  lastBackupAt: instant.nullable(),
  createdAt: instant,
});

/** Items stay unparsed here, so that they can be counted first and then validated in batches. */
const recordSetSchema = z.object({
  records: z.custom<unknown[]>(Array.isArray),
  tombstones: z.custom<unknown[]>(Array.isArray),
});

export type UnparsedRecordSet = z.infer<typeof recordSetSchema>;

export const backupVersionSchema = z.object({ version: z.number().int().positive() });

export const backupOutlineSchema = z.object({
  createdAt: instant,
  profile: profileSchema,
  children: recordSetSchema,
  sessions: recordSetSchema,
  entries: recordSetSchema,
});
