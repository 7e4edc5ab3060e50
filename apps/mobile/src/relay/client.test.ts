import { afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createRelayClient, RelayRefusal } from './client.ts';

const clientOf = (fetch) => createRelayClient({ url: 'https://relay.test/', fetch });

afterEach(() => vi.useRealTimers());

test("keeps the rider's text as text, and sends no secret unasked", async () => {
  const fetch = vi.fn(async () => Response.json([]));
  await clientOf(fetch).call('/geocode', z.array(z.never()), {
    query: { q: '7&x=#號', dir: undefined },
  });
  const [url, { headers }] = fetch.mock.calls[0];
  expect(new URL(url).pathname).toBe('/geocode');
  expect([...new URL(url).searchParams]).toEqual([['q', '7&x=#號']]);
  expect(headers).toEqual({});
});

test('asks even when the text ends in half a character', async () => {
  const fetch = vi.fn(async () => Response.json([]));
  await clientOf(fetch).call('/geocode', z.unknown(), { query: { q: '中正 𠀀'.slice(0, -1) } });
  expect(new URL(fetch.mock.calls[0][0]).searchParams.get('q')).toBe('中正 \ufffd');
});

test("tells the relay's refusal from a proxy's error page", async () => {
  const fail = (response) =>
    clientOf(async () => response)
      .call('/eta', z.unknown())
      .catch((error) => error);
  const refusal = await fail(Response.json({ code: 'rate_limited', message: '' }, { status: 429 }));
  expect(refusal).toBeInstanceOf(RelayRefusal);
  expect(refusal.code).toBe('rate_limited');
  expect(await fail(new Response('<h1>Bad gateway</h1>', { status: 502 }))).toBeInstanceOf(
    SyntaxError,
  );
});

test('gives up after 8 seconds', async () => {
  vi.useFakeTimers();
  const hang = (_, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  const failed = vi.fn();
  clientOf(hang).call('/eta', z.unknown()).catch(failed);
  await vi.advanceTimersByTimeAsync(7999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalled();
});
