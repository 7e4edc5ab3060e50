import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { execa } from 'execa';
import sirv from 'sirv';
import { ROOT } from './paths.ts';

const DEV = join(ROOT, 'dev');

/** Builds the production web app and serves it at `APP_URL`, unless that already names one. */
export default async function serveApp(): Promise<() => void> {
  if (process.env.APP_URL) return () => undefined;

  await execa('expo', ['export', '--platform', 'web', '--output-dir', 'dist'], {
    cwd: DEV,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = createServer(sirv(join(DEV, 'dist'), { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.APP_URL = `http://127.0.0.1:${(server.address() as { port: number }).port}`;
  return () => server.close().closeAllConnections();
}
