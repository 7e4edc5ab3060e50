import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { TdxClient } from '../index.ts';

/** A client and a local server that gives `script`'s answers in turn, repeating the last. */
export async function scriptedTdx(script, { tokenStatus = 200, ...options } = {}) {
  const calls = [];
  const tokenForms = [];
  const server = createServer(async (request, response) => {
    if (request.url === '/token') {
      tokenForms.push(Object.fromEntries(new URLSearchParams(await text(request))));
      const grant = { access_token: `token-${tokenForms.length}`, expires_in: 86400 };
      return void response.writeHead(tokenStatus).end(JSON.stringify(grant));
    }
    const { status = 200, headers, body = '[]', hang } = script[calls.length] ?? script.at(-1);
    calls.push({ url: new URL(request.url, baseUrl), headers: request.headers });
    if (!hang) response.writeHead(status, headers).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const client = new TdxClient({
    baseUrl,
    tokenUrl: `${baseUrl}/token`,
    clientId: 'id',
    clientSecret: 'a&b=c',
    callsPerMinute: 600_000,
    retryDelay: 1,
    ...options,
  });
  onTestFinished(async () => {
    await client.close();
    server.close().closeAllConnections();
  });
  return { client, calls, tokenForms };
}
