import { strToU8, zipSync } from 'fflate';

import { createPickedFiles, type FileContents, parseFiles } from '@test/import-files';
import { createCsv, createHuckleberryCsv, HUCKLEBERRY_HEADER } from '@test/import-fixtures';

import { openImport } from './open-import';

const DIAPER_ROW = 'Diaper,2026-11-15 08:00,,,,,Pee,';
const CSV = createHuckleberryCsv(
  DIAPER_ROW,
  'Feed,2026-11-15 07:00,,,Formula,Bottle,90ml,"Slow, then fine"',
);
const ZIP = zipSync({ 'export.csv': strToU8(CSV) });
const GLOW_CSV = createCsv('Begin time,End time', '11/15/2026 12:20:00 PM,11/15/2026 1:50:00 PM');

describe('openImport', () => {
  it.each<[string, FileContents]>([
    ['empty-file', { 'export.csv': '' }],
    ['unrecognized-file', { 'shopping.csv': 'Item,Price\nWipes,3\n' }],
    ['unrecognized-file', { 'photo.jpg': new Uint8Array([0xff, 0xd8, 0xff, 0xe0]) }],
    ['unrecognized-file', { 'photos.zip': zipSync({ 'photo.jpg': new Uint8Array(4) }) }],
    [
      'not-utf-8',
      { 'export.csv': new Uint8Array(Buffer.from(`${CSV}${DIAPER_ROW}café\n`, 'latin1')) },
    ],
    ['unclosed-quote', { 'export.csv': CSV.slice(0, -5) }],
    [
      'unclosed-quote',
      { 'export.csv': createHuckleberryCsv(`${DIAPER_ROW}"never closed`, `${DIAPER_ROW}"ok"`) },
    ],
    ['truncated-file', { 'export.csv': `${CSV}Feed,2026-11-15 06:00,,,Formula,Bottle,9` }],
    ['truncated-file', { 'sleep.csv': `${GLOW_CSV}11/14/2026 11:40:00 PM,11/15/2026 12:25` }],
    ['damaged-archive', { 'export.zip': ZIP.slice(0, -30) }],
    ['workbook', { 'export.xlsx': zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }) }],
    ['backup-file', { 'backup.json': '{"format":"newborn-backup","version":1}' }],
    ['missing-column', { 'export.csv': createCsv(HUCKLEBERRY_HEADER.replace(',End,', ',')) }],
    ['mixed-sources', { 'export.csv': CSV, 'sleep.csv': GLOW_CSV }],
  ])('refuses with %s (case %#)', async (code, files) => {
    await expect(openImport(createPickedFiles(files))).rejects.toMatchObject({ refusal: { code } });
  });

  it('refuses a file above 50 MB without reading it', async () => {
    const readBytes = jest.fn();

    await expect(
      openImport([{ name: 'export.csv', sizeBytes: 51 * 1024 * 1024, readBytes }]),
    ).rejects.toMatchObject({ refusal: { code: 'too-large' } });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('refuses a zip whose directory declares more than 50 MB', async () => {
    const zip = Buffer.from(zipSync({ 'export.csv': new Uint8Array(60_000) }, { level: 0 }));
    const uncompressedSizeOffset = zip.indexOf('PK\x01\x02') + 24;
    zip.writeUInt32LE(51 * 1024 * 1024, uncompressedSizeOffset);

    await expect(openImport(createPickedFiles({ 'export.zip': zip }))).rejects.toMatchObject({
      refusal: { code: 'too-large' },
    });
  });

  it('accepts 200,000 rows', async () => {
    const files = { 'export.csv': createHuckleberryCsv() + `${DIAPER_ROW}\n`.repeat(200_000) };

    const { tables } = await openImport(createPickedFiles(files));

    expect(tables[0]?.rows.length).toBe(200_000);
  });

  it('refuses 200,001 rows spread over two files', async () => {
    const files = {
      'a.csv': CSV,
      'b.csv': createHuckleberryCsv() + `${DIAPER_ROW}\n`.repeat(199_999),
    };

    await expect(openImport(createPickedFiles(files))).rejects.toMatchObject({
      refusal: { code: 'too-many-rows' },
    });
  });

  it('ignores the system files of a zip and names its other files', async () => {
    const zip = zipSync({
      'export/export.csv': strToU8(CSV),
      'export/photo.jpg': new Uint8Array(4),
      'export/.DS_Store': new Uint8Array(4),
      '__MACOSX/export/._export.csv': new Uint8Array([0, 5, 0xff]),
    });

    expect(await parseFiles({ 'export.zip': zip })).toMatchObject({
      rowCount: 2,
      skippedRows: [],
      ignoredFileNames: ['photo.jpg'],
    });
  });

  it('reports the rows of an unknown CSV file beside a known one as skipped', async () => {
    const { skippedRows } = await parseFiles({
      'sleep.csv': GLOW_CSV,
      'notes.csv': 'When,Text\nMonday,Smiled\n',
    });

    expect(skippedRows).toEqual([
      { fileName: 'notes.csv', rowNumber: 2, reason: 'unrecognized-file', detail: null },
    ]);
  });

  it('tells two files with one name apart', async () => {
    const { tables } = await openImport(createPickedFiles({ 'a.zip': ZIP, 'b.zip': ZIP }));

    expect(tables.map(({ fileName }) => fileName)).toEqual(['export.csv', 'export (2).csv']);
  });
});
