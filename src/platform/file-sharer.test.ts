import { createFileSharer, type FileSharerLibraries } from './file-sharer';

function createLibraries(): jest.Mocked<FileSharerLibraries> {
  return {
    writeSharedFile: jest.fn((fileName, _content) => `file:///cache/${fileName}`),
    deleteTemporaryFiles: jest.fn(),
    printToPdf: jest.fn(async (_html) => Uint8Array.of(37, 80)),
    shareUris: jest.fn(async (_uris, _mimeType) => 'shared' as const),
    shareMessage: jest.fn(),
  };
}

const FILES = ['a.csv', 'b.csv'].map((name) => ({ name, mimeType: 'text/csv', text: 'x' }));

describe('createFileSharer', () => {
  it('offers several files in one share sheet', async () => {
    const libraries = createLibraries();

    await createFileSharer(libraries).shareFiles(FILES);

    expect(libraries.shareUris.mock.calls).toEqual([
      [['file:///cache/a.csv', 'file:///cache/b.csv'], 'text/csv'],
    ]);
  });

  it('opens no share sheet when a file cannot be written', async () => {
    const libraries = createLibraries();
    libraries.writeSharedFile.mockImplementation(() => {
      throw new Error('disk full');
    });

    await expect(createFileSharer(libraries).shareFiles(FILES)).rejects.toThrow('disk full');
    expect(libraries.shareUris).not.toHaveBeenCalled();
  });

  it('keeps characters that java.net.URI rejects out of a file name', async () => {
    const libraries = createLibraries();

    await createFileSharer(libraries).sharePdf('Noa [A] ^{1}.pdf', '<p></p>');

    expect(libraries.writeSharedFile).toHaveBeenCalledWith('Noa-A-1-.pdf', expect.anything());
  });

  it('keeps path and URI characters out of a file name', async () => {
    const libraries = createLibraries();

    await createFileSharer(libraries).sharePdf('../Zoë #1 100%.pdf', '<p></p>');

    expect(libraries.writeSharedFile).toHaveBeenCalledWith(
      '..-Zoë-1-100-.pdf',
      Uint8Array.of(37, 80),
    );
  });
});
