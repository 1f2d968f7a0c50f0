import { createFilePicker } from './file-picker';

describe('createFilePicker', () => {
  it('returns no file for a cancellation', async () => {
    expect(await createFilePicker(async () => null).pickFiles()).toEqual([]);
  });

  it('reports the size of a file without reading it', async () => {
    const file = { name: 'export.csv', size: 60_000_000, bytes: jest.fn() };

    const pickedFiles = await createFilePicker(async () => [file]).pickFiles();

    expect(pickedFiles).toMatchObject([{ name: 'export.csv', sizeBytes: 60_000_000 }]);
    expect(file.bytes).not.toHaveBeenCalled();
  });
});
