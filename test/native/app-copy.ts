import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { prepareNetwork } from '@lailo/dev/stack/index.ts';
import Database from 'better-sqlite3';
import { execa } from 'execa';

const MOBILE = join(import.meta.dirname, '../../apps/mobile');

const PARTS = 'app.config.ts index.ts package.json assets modules plugins src targets'.split(' ');
const LEFT_OUT = /\.test\.tsx?$|network\.db$|[\\/](generated|Assets\.xcassets)$/;

/** A copy of the app, so that a developer's own bundle and native projects are left alone. */
export async function copyApp() {
  await mkdir(join(MOBILE, '.cache'), { recursive: true });
  const root = await mkdtemp(join(MOBILE, '.cache/app-'));
  for (const part of PARTS) {
    const filter = (path) => !LEFT_OUT.test(path);
    await cp(join(MOBILE, part), join(root, part), { recursive: true, filter });
  }
  const env = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APPLE_TEAM_ID: 'TEAM123456' };
  const unset = {
    NODE_ENV: undefined,
    EXPO_PUBLIC_RELAY_URL: undefined,
  };

  return {
    root,
    run: execa({ cwd: root, preferLocal: true, env: { ...env, ...unset } }),
    read: (path) => readFile(join(root, path), 'utf8'),
    remove: () => rm(root, { recursive: true, force: true }),
    configure: (relayUrl) => writeFile(join(root, '.env'), `EXPO_PUBLIC_RELAY_URL=${relayUrl}`),

    /** Ships the sample's bundle, marked as coming from `source`. */
    async shipBundle(source) {
      const path = join(root, 'assets/network.db');
      await cp((await prepareNetwork()).bundlePath, path);
      if (!source) return;
      const database = new Database(path);
      database.prepare('UPDATE bundle SET source = ?').run(source);
      database.close();
    },
  };
}
