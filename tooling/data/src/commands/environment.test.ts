import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { temporaryFolder, writeFiles } from '../testing/build.ts';
import { readEnvironment } from './environment.ts';

afterEach(() => vi.unstubAllEnvs());

test('a blank setting is unset, and the environment wins over the file', () => {
  const folder = temporaryFolder();
  writeFiles(folder, { '.env': 'LAILO_BLANK=\n# A note\nLAILO_SAVED=file\nLAILO_BOTH=file\n' });
  vi.stubEnv('LAILO_BOTH', 'shell');
  const { LAILO_BLANK, LAILO_SAVED, LAILO_BOTH } = readEnvironment(join(folder, '.env'));
  expect([LAILO_BLANK, LAILO_SAVED, LAILO_BOTH]).toEqual([undefined, 'file', 'shell']);
});
