import { cpSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { prepareNetwork, prepareSample } from './network.ts';

test('builds once for callers at the same time, and again when the snapshot changes', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'lailo-'));
  cpSync(await prepareSample(), folder, { recursive: true });
  const leftovers = new Set([folder]);
  onTestFinished(() => leftovers.forEach((path) => rmSync(path, { recursive: true })));
  async function builtAt() {
    const { bundlePath } = await prepareNetwork(folder);
    leftovers.add(bundlePath).add(`${bundlePath}.stamp`);
    return statSync(bundlePath).mtimeMs;
  }

  const [first, second] = await Promise.all([builtAt(), builtAt()]);
  expect(second).toBe(first);
  expect(await builtAt()).toBe(first);

  writeFileSync(join(folder, 'snapshot.json'), '{"source":"sample","version":"2027-02-01"}');
  expect(await builtAt()).toBeGreaterThan(first);
}, 180_000);

test('names a folder that is not a snapshot', async () => {
  await expect(prepareNetwork('docs')).rejects.toThrow(/docs is not a snapshot/);
});
