import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { GoogleAccess } from '../../../modules/surfaces/google-access.ts';
import { createDriveStore } from './drive.ts';
import { createICloudStore } from './icloud.ts';

const mockDisk = new Map();
const mockCloud = {
  files: new Map(),
  isCloudAvailable: jest.fn(async () => true),
  setProviderOptions: jest.fn(),
  triggerSync: jest.fn(async () => undefined),
  readdir: async () => [...mockCloud.files.keys()].map((path) => path.slice(1)),
  readFile: jest.fn(async (path) => mockCloud.files.get(path)),
  uploadFile: async (path, local) => mockCloud.files.set(path, mockDisk.get(local)),
};

jest.mock('react-native-cloud-storage', () => ({
  CloudStorage: function () {
    return mockCloud;
  },
  CloudStorageErrorCode: { READ_ERROR: 'ERR_READ_ERROR' },
  CloudStorageProvider: {},
  CloudStorageScope: {},
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: '/my cache' },
  File: function (folder, name) {
    const path = `${folder}/${name}`;
    return {
      uri: encodeURI(`file://${path}`),
      create() {},
      write: (text) => mockDisk.set(path, text),
    };
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockCloud.files.clear();
  let granted = null;
  GoogleAccess.token.mockImplementation(async (scope, mayAsk) =>
    mayAsk ? (granted = `for ${scope}`) : granted,
  );
});

afterEach(() => void jest.useRealTimers());

describe('iCloud', () => {
  test('waits for a file that is downloading, and goes on without one that never comes', async () => {
    jest.useFakeTimers();
    mockCloud.files.set('/.other.json.icloud', '').set('/.stuck.json.icloud', '');
    const reading = createICloudStore().readAll();
    await jest.advanceTimersByTimeAsync(2500);
    expect(mockCloud.triggerSync).toHaveBeenCalledWith('/other.json');

    mockCloud.files.set('/other.json', '公司').delete('/.other.json.icloud');
    await jest.advanceTimersByTimeAsync(7500);
    expect(await reading).toEqual(new Map([['other.json', '公司']]));
  });

  test("reads back what it wrote, beside a file that isn't text", async () => {
    const store = createICloudStore();
    mockCloud.files.set('/damaged.json', '');
    mockCloud.readFile.mockRejectedValueOnce({ code: 'ERR_READ_ERROR' });
    await store.write('mine.json', '住家');
    expect(Object.fromEntries(await store.readAll())).toEqual({
      'damaged.json': '\uFFFD',
      'mine.json': '住家',
    });
  });

  test('reads nothing while signed out', async () => {
    mockCloud.isCloudAvailable.mockResolvedValueOnce(false);
    expect(await createICloudStore().readAll()).toBeNull();
  });
});

describe('Drive', () => {
  test("is authorised only on connecting, and for the app's folder alone", async () => {
    const store = createDriveStore();
    expect(await store.readAll()).toBeNull();

    await store.connect();
    expect(await store.readAll()).toEqual(new Map());
    expect(mockCloud.setProviderOptions).toHaveBeenCalledWith({
      accessToken: 'for https://www.googleapis.com/auth/drive.appdata',
    });
  });

  test('takes a file that was never filled as not written yet', async () => {
    const store = createDriveStore();
    await store.connect();
    mockCloud.files.set('/mine.json', '');
    expect(await store.readAll()).toEqual(new Map());
  });

  test('does not take a lost connection for a damaged file', async () => {
    const store = createDriveStore();
    await store.connect();
    await store.write('mine.json', '住家');
    mockCloud.readFile.mockRejectedValueOnce(new TypeError('Network request failed'));
    await expect(store.readAll()).rejects.toThrow('Network');
  });

  test('fails to connect when the rider backs out', async () => {
    GoogleAccess.token.mockRejectedValueOnce(new Error('Cancelled')).mockResolvedValueOnce(null);
    await expect(createDriveStore().connect()).rejects.toThrow('Cancelled');
    await expect(createDriveStore().connect()).rejects.toThrow('not authorised');
  });

  test('counts a revoked grant as signed out', async () => {
    const store = createDriveStore();
    await store.connect();
    GoogleAccess.token.mockResolvedValueOnce(null);
    expect(await store.readAll()).toBeNull();
  });
});
