import { beforeEach, expect, it, jest } from '@jest/globals';
import { Asset } from 'expo-asset';
import { disk, File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { openShippedBundle } from './bundle.ts';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ getAllAsync: async (...query) => [query] })),
}));
jest.mock('expo-file-system', () => {
  const disk = new Set();
  const under = (uri) => [...disk].filter((path) => path.startsWith(uri));
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return under(this.uri).length > 0;
    }
    create() {}
    delete() {
      under(this.uri).forEach((path) => disk.delete(path));
    }
    async copy({ uri }) {
      disk.add(uri);
    }
    async move(target) {
      await this.copy(target);
      this.delete();
    }
    rename(name) {
      this.delete();
      disk.add(this.uri.replace(/[^/]+$/, name));
    }
  }
  return { disk, File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const inCache = () => [...disk].filter((path) => path.startsWith('file:///cache'));

function release(hash) {
  const localUri = Platform.select({
    ios: 'file:///Lailo.app/assets/network.db',
    android: `file:///cache/ExponentAsset-${hash}.db`,
  });
  const downloadAsync = jest.fn(async () => disk.add(localUri) && { localUri });
  Asset.fromModule.mockReturnValue({ hash, downloadAsync });
  return downloadAsync;
}

beforeEach(() => disk.clear());

it('unpacks once, however many queries and launches there are', async () => {
  const unpacking = release('abc');
  const bundle = openShippedBundle();
  const [rows] = await Promise.all([bundle.all('SELECT ?', [1]), bundle.all('SELECT 2')]);
  await openShippedBundle().all('SELECT 3');
  expect(rows).toEqual([['SELECT ?', [1]]]);
  expect(unpacking).toHaveBeenCalledTimes(1);
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('abc.db', {}, '/cache/network');
});

it('keeps one copy, that of the latest release', async () => {
  for (const hash of ['old', 'new']) {
    release(hash);
    await openShippedBundle().all('SELECT 1');
  }
  expect(inCache()).toEqual(['file:///cache/network/new.db']);
});

it('never keeps half a copy, and tries again at the next query', async () => {
  const unpacking = release('abc');
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async ({ uri }) => {
    disk.add(uri);
    throw new Error('No space left');
  });
  const bundle = openShippedBundle();
  await expect(bundle.all('SELECT 1')).rejects.toThrow('No space left');
  await bundle.all('SELECT 1');
  expect(unpacking).toHaveBeenCalledTimes(2);
  expect(inCache()).toEqual(['file:///cache/network/abc.db']);
});
