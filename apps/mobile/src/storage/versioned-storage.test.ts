import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { versionedStorage } from './versioned-storage.ts';

const format = {
  schema: z.object({ stops: z.array(z.string()) }),
  migrations: [(first) => ({ stops: [first.stop] })],
};

function open(text) {
  const files = new Map(text === undefined ? [] : [['key', text]]);
  const disk = {
    getItem: vi.fn(async (key) => files.get(key) ?? null),
    setItem: vi.fn(async (key, value) => void files.set(key, value)),
    removeItem: async (key) => void files.delete(key),
  };
  const failed = vi.fn();
  return { files, disk, failed, storage: versionedStorage(disk, format, failed) };
}

test('reads back what it wrote', async () => {
  const { storage } = open();
  expect(await storage.getItem('key')).toBeNull();
  await storage.setItem('key', { state: { stops: ['a'] } });
  expect(await storage.getItem('key')).toEqual({ state: { stops: ['a'] } });
});

test('migrates an older version', async () => {
  const { storage } = open('{"version":1,"state":{"stop":"a"}}');
  expect(await storage.getItem('key')).toEqual({ state: { stops: ['a'] } });
});

test('sets aside whatever it cannot read', async () => {
  const unreadable = fc.oneof(
    fc.string(),
    fc.json(),
    fc.constantFrom('{"version":3,"state":{"stops":[]}}', '{"version":1,"state":null}'),
  );
  await fc.assert(
    fc.asyncProperty(unreadable, async (text) => {
      const { storage, files } = open(text);
      expect(await storage.getItem('key')).toBeNull();
      await storage.setItem('key', { state: { stops: [] } });
      expect([...files.values()]).toContain(text);
    }),
    { seed: 1 },
  );
});

test('does not write over data that the disk failed to give', async () => {
  const { storage, files, disk, failed } = open('precious');
  disk.getItem.mockRejectedValueOnce(new Error('locked'));
  await expect(storage.getItem('key')).rejects.toThrow('locked');
  await storage.setItem('key', { state: { stops: [] } });
  expect(files.get('key')).toBe('precious');
  expect(failed).toHaveBeenCalledOnce();
});

test('reports a write that fails', async () => {
  const { storage, disk, failed } = open();
  await storage.getItem('key');
  disk.setItem.mockRejectedValueOnce(new Error('full'));
  await storage.setItem('key', { state: { stops: [] } });
  expect(failed).toHaveBeenCalledOnce();
});
