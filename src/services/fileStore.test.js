import { Directory, File, Paths } from 'expo-file-system';

import { createMemoryFileStore } from '../../dev/fakes/memoryStores';
import { createFileStore } from './fileStore';

const BYTES = Uint8Array.of(1, 2, 3);

afterEach(() => {
  jest.restoreAllMocks();
  const mediaDirectory = new Directory(Paths.document, 'media');
  if (mediaDirectory.exists) mediaDirectory.delete();
});

describe.each([
  ['expo-file-system', createFileStore],
  ['memory', createMemoryFileStore],
])('the file store on %s', (name, createStore) => {
  test('is empty before the first write', async () => {
    const store = createStore();

    expect(await store.listDirectories()).toEqual([]);
    expect(await store.listFiles('ser')).toEqual([]);
    expect(await store.getDirectorySize('ser')).toBe(0);
  });

  test('lists and measures each directory on its own', async () => {
    const store = createStore();
    await store.writeFile('ser', 'a.mp3', BYTES);
    await store.writeFile('ser', 'b.mp3', BYTES);
    await store.writeFile('servir', 'c.mp3', BYTES);

    expect(await store.listDirectories()).toEqual(['ser', 'servir']);
    expect(await store.listFiles('ser')).toEqual(['a.mp3', 'b.mp3']);
    expect(await store.getDirectorySize('ser')).toBe(6);
  });

  test('replaces a file', async () => {
    const store = createStore();
    await store.writeFile('ser', 'a.mp3', BYTES);

    await store.writeFile('ser', 'a.mp3', Uint8Array.of(9));

    expect(await store.getDirectorySize('ser')).toBe(1);
  });

  test('removes one directory, and ignores an absent one', async () => {
    const store = createStore();
    await store.writeFile('ser', 'a.mp3', BYTES);
    await store.writeFile('ir', 'a.mp3', BYTES);

    await store.removeDirectory('ser');
    await store.removeDirectory('absent');

    expect(await store.listDirectories()).toEqual(['ir']);
  });
});

describe('the file store on a phone', () => {
  const store = createFileStore();

  test('gives the URI of the written bytes', async () => {
    await store.writeFile('ser', 'a.mp3', BYTES);

    expect(await new File(store.getFileUri('ser', 'a.mp3')).bytes()).toEqual(BYTES);
  });

  test('resolves a URI against the current document directory', () => {
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///reinstalled/'));

    expect(store.getFileUri('ser', 'a.mp3')).toBe('file:///reinstalled/media/ser/a.mp3');
  });

  test('does not list a file whose write was interrupted', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('Interrupted'));

    await expect(store.writeFile('ser', 'a.mp3', BYTES)).rejects.toThrow('Interrupted');

    expect(await store.listFiles('ser')).toEqual([]);
  });

  test('replaces the partial file of an interrupted write', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('Interrupted'));
    await store.writeFile('ser', 'a.mp3', BYTES).catch(() => {});

    await store.writeFile('ser', 'a.mp3', BYTES);

    expect(await store.getDirectorySize('ser')).toBe(BYTES.length);
  });

  test('rejects a short write and does not list its file', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writeFirstByte(bytes) {
      write.call(this, bytes.slice(0, 1));
    });

    await expect(store.writeFile('ser', 'a.mp3', BYTES)).rejects.toThrow('1 of 3 bytes');

    expect(await store.listFiles('ser')).toEqual([]);
  });
});
