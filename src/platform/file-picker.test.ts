import { createFilePicker } from './file-picker';

function createNativeFile(name: string, size: number) {
  return { name, size, bytes: jest.fn() };
}

type NativeFile = ReturnType<typeof createNativeFile>;

function createLibraries(sourceFiles: NativeFile[] | null) {
  return {
    pickFiles: async () => sourceFiles,
    cachePickedFile: jest.fn(async ({ size }: NativeFile) => createNativeFile('sleep.csv', size)),
  };
}

describe('createFilePicker', () => {
  it('returns no file for a cancellation', async () => {
    expect(await createFilePicker(createLibraries(null)).pickFiles()).toEqual([]);
  });

  it('returns the display name instead of an Android document id', async () => {
    const libraries = createLibraries([createNativeFile('msf:1000000042', 900)]);

    const pickedFiles = await createFilePicker(libraries).pickFiles();

    expect(pickedFiles).toMatchObject([{ name: 'sleep.csv', sizeBytes: 900 }]);
  });

  it('reports the size of a very large file without reading or copying it', async () => {
    const file = createNativeFile('video.mp4', 2_000_000_000);
    const libraries = createLibraries([file]);

    const pickedFiles = await createFilePicker(libraries).pickFiles();

    expect(pickedFiles).toMatchObject([{ sizeBytes: 2_000_000_000 }]);
    expect(file.bytes).not.toHaveBeenCalled();
    expect(libraries.cachePickedFile).not.toHaveBeenCalled();
  });
});
