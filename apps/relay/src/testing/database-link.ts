import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { createDatabase } from '@lailo/dev/stack/index.ts';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A new database, reached through a TCP proxy that the test can cut and mend. */
export async function linkedDatabase() {
  const database = await createDatabase();
  const { host, port } = new pg.Client(database.url);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let whole = true;

  const proxy = createServer((socket) => {
    if (!whole) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(database.url);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.address().port);

  function cut() {
    whole = false;
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(async () => {
    cut();
    proxy.close();
    await database.drop();
  });
  return { url: url.href, directUrl: database.url, cut, mend: () => (whole = true) };
}
