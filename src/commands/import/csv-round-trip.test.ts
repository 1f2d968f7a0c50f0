import fc from 'fast-check';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/duration';
import {
  BOTTLE_CONTENTS,
  DIAPER_KINDS,
  type Entry,
  ENTRY_TYPES,
  NURSING_SIDES,
  STOOL_COLORS,
} from '@/domain/entry';
import { closeCommandContexts, createCommandContext } from '@test/command-context';
import {
  createBottleFeed,
  createChild,
  createContraction,
  createDiaper,
  createGrowthMeasurement,
  createMedicineDose,
  createNursingFeed,
  createPumpSession,
  createSleep,
  createTemperatureReading,
} from '@test/factories';
import { type FileContents, importFiles, planFiles } from '@test/import-files';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import { type CommandContext, createCommandRunner } from '../command-runner';
import { deleteEntry } from '../entries';
import { createCsvFiles } from '../export-csv';
import { undoImport } from './undo-import';

const CHILDREN = [
  createChild({ id: 'child-1', name: '=Noa, "Jr"' }),
  createChild({ id: 'child-2', name: 'Léo' }),
];

/** The export writes six decimals. */
function createDecimalArbitrary(minimum: number, maximum: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: minimum * 1e6, max: maximum * 1e6 })
    .map((millionths) => millionths / 1e6);
}

const textArbitrary = fc
  .array(
    fc.constantFrom('a', '1', ' ', '=', "'", '"', ',', ';', '\n', '\t', '\\n', '-', 'é', '😀'),
    { minLength: 1 },
  )
  .map((parts) => parts.join(''));
const volumeArbitrary = fc.option(createDecimalArbitrary(0, 500));
const sideArbitrary = fc.option(fc.constantFrom(...NURSING_SIDES));

/** Most starts are in the same minute or in the hour that New York repeats on 2026-11-01. */
const startArbitrary = fc.oneof(
  fc.nat(MS_PER_MINUTE).map((offsetMs) => DEFAULT_NOW - MS_PER_DAY + offsetMs),
  fc.nat(3 * MS_PER_HOUR).map((offsetMs) => parseInstant('2026-11-01T00:30') + offsetMs),
);

const entryArbitrary: fc.Arbitrary<Entry> = fc
  .record({
    startAt: startArbitrary,
    note: fc.option(textArbitrary),
    childId: fc.constantFrom('child-1', 'child-2'),
    durationMs: fc.nat(MS_PER_HOUR),
  })
  .chain(({ childId, durationMs, ...base }) => {
    const endAt = base.startAt + durationMs;
    return fc.oneof(
      fc.constant(createSleep({ ...base, childId, endAt })),
      fc.constant(createContraction({ ...base, endAt })),
      fc
        .record({
          leftSeconds: fc.nat(3600),
          rightSeconds: fc.nat(3600),
          firstSide: sideArbitrary,
          lastSide: sideArbitrary,
        })
        .map((values) => createNursingFeed({ ...base, childId, endAt, ...values })),
      fc
        .record({
          amountMl: volumeArbitrary,
          contents: fc.option(fc.constantFrom(...BOTTLE_CONTENTS)),
        })
        .map((values) => createBottleFeed({ ...base, childId, ...values })),
      fc
        .record({
          leftMl: volumeArbitrary,
          rightMl: volumeArbitrary,
          totalMl: volumeArbitrary,
          durationMinutes: fc.option(fc.nat(240)),
        })
        .map((values) => createPumpSession({ ...base, ...values })),
      fc
        .record({
          kind: fc.constantFrom(...DIAPER_KINDS),
          stoolColor: fc.option(fc.constantFrom(...STOOL_COLORS)),
        })
        .map((values) => createDiaper({ ...base, childId, ...values })),
      fc
        .record({
          weightGrams: createDecimalArbitrary(200, 9000),
          lengthCm: fc.option(createDecimalArbitrary(15, 150)),
          headCircumferenceCm: fc.option(createDecimalArbitrary(15, 70)),
        })
        .map((values) => createGrowthMeasurement({ ...base, childId, ...values })),
      fc
        .record({
          name: textArbitrary.filter((text) => text.trim() !== ''),
          dose: fc.option(textArbitrary),
        })
        .map((values) => createMedicineDose({ ...base, childId, ...values })),
      createDecimalArbitrary(30, 45).map((temperatureCelsius) =>
        createTemperatureReading({ ...base, childId, temperatureCelsius }),
      ),
    );
  });
const entriesArbitrary = fc.array(entryArbitrary, { maxLength: 40, size: 'max' });

async function exportFiles(context: CommandContext): Promise<FileContents> {
  const files = await createCsvFiles(context, ENTRY_TYPES);
  return Object.fromEntries(files.map(({ name, text }) => [name, text]));
}

/** Returns the entries with their child's details in place of the fields that differ by phone. */
async function readPortableEntries({ database }: CommandContext) {
  const children = await database.children.findAll();
  const entries = await database.entries.find({ order: 'oldest-first' });
  return entries.map((entry) => {
    const { name, birthDate } = children.find(({ id }) => id === entry.childId) ?? {};
    return { ...entry, childId: { name, birthDate }, updatedAt: undefined, importId: undefined };
  });
}

describe('export followed by import', () => {
  it('reproduces the entries on a fresh install in another time zone', async () => {
    const property = fc.asyncProperty(entriesArbitrary, async (entries) => {
      const source = await createCommandContext({ children: CHILDREN, entries });
      const target = await createCommandContext({ localeSettings: { timeZone: 'Asia/Kolkata' } });

      await importFiles(target, await exportFiles(source));

      expect(await readPortableEntries(target)).toEqual(await readPortableEntries(source));
    });

    await fc.assert(property.afterEach(closeCommandContexts), { numRuns: 30 });
  });

  it('adds nothing on the phone that made the export', async () => {
    const property = fc.asyncProperty(entriesArbitrary, async (entries) => {
      const context = await createCommandContext({ children: CHILDREN, entries });

      const plan = await planFiles(context, await exportFiles(context));

      expect(plan).toMatchObject({ newEntries: [], duplicateCount: entries.length });
    });

    await fc.assert(property.afterEach(closeCommandContexts), { numRuns: 15 });
  });

  it('does not bring back an entry that was deleted after the export', async () => {
    const diaper = createDiaper();
    const context = await createCommandContext({ children: CHILDREN, entries: [diaper] });
    const files = await exportFiles(context);
    await deleteEntry(context, diaper.id);

    expect(await planFiles(context, files)).toMatchObject({ newEntries: [], deletedCount: 1 });
  });

  it('adds the missing one of two identical entries', async () => {
    const entries = [createDiaper(), createDiaper()];
    const source = await createCommandContext({ children: CHILDREN, entries });
    const target = await createCommandContext({ children: CHILDREN, entries: entries.slice(1) });

    const plan = await planFiles(target, await exportFiles(source));

    expect(plan.newEntries).toMatchObject([{ id: entries[0]?.id }]);
  });

  it('skips a timer that was running', async () => {
    const source = await createCommandContext({
      children: CHILDREN,
      entries: [createSleep({ endAt: null })],
    });

    const plan = await planFiles(await createCommandContext(), await exportFiles(source));

    expect(plan).toMatchObject({ newEntries: [], skippedRows: [{ reason: 'no-end-time' }] });
  });

  it('gives contractions an ended session', async () => {
    const contraction = createContraction();
    const source = await createCommandContext({ entries: [contraction] });
    const target = await createCommandContext();

    await importFiles(target, await exportFiles(source));

    expect(await target.database.sessions.findAll()).toMatchObject([
      { status: 'ended', startedAt: contraction.startAt, endedAt: contraction.endAt },
    ]);
  });

  it('splits contractions without a session id at a gap of six hours', async () => {
    const startTimes = [-30, -29, -23].map((hours) => DEFAULT_NOW + hours * MS_PER_HOUR);
    const entries = startTimes.map((startAt) => createContraction({ startAt, sessionId: '?' }));
    const source = await createCommandContext({ entries });
    const target = await createCommandContext();

    await importFiles(target, await exportFiles(source));

    expect(await target.database.sessions.findAll()).toHaveLength(2);
  });

  it('leaves, when undone, only tombstones that lose a backup merge against the originals', async () => {
    const diaper = createDiaper();
    const source = await createCommandContext({ children: CHILDREN, entries: [diaper] });
    const target = await createCommandContext();
    const { importId } = await importFiles(target, await exportFiles(source));

    await undoImport(
      { database: target.database, runCommand: createCommandRunner(target) },
      importId,
    );

    const tombstones = await target.database.entries.findTombstones();
    expect(tombstones.find(({ id }) => id === diaper.id)?.deletedAt).toBeLessThan(diaper.updatedAt);
  });
});
