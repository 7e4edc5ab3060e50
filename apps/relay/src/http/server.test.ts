import { Logger } from '@nestjs/common';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { BundleService } from '../bundle/bundle.service.ts';
import { TAIPEI_307, ownStack, sharedStack } from '../testing/stack.ts';

const ETA = `/eta?route=${TAIPEI_307}`;
const stack = sharedStack();

describe('a read', () => {
  it.each([
    ['gzip, deflate, br', 'br'],
    ['br;q=0, gzip', 'gzip'],
    ['identity', null],
  ])('accepting "%s" comes as %s', async (accepted, encoding) => {
    const response = await stack.get(ETA, { headers: { 'accept-encoding': accepted } });
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.headers.get('vary')).toContain('accept-encoding');
    expect(response.headers.get('cache-control')).toBe('public, max-age=5');
    expect((await response.json())[0].routeId).toBe(TAIPEI_307);
  });

  it('is not sent again to a cache that holds it', async () => {
    const path = `/alerts?route=${TAIPEI_307}`;
    const statusWith = async (tag) =>
      (await stack.get(path, { headers: { 'if-none-match': tag } })).status;
    expect(await statusWith((await stack.get(path)).headers.get('etag'))).toBe(304);
    expect(await statusWith('"another"')).toBe(200);
  });
});

it.each([ETA, '/eta', '/nowhere'])("dates %s by the relay's clock", async (path) => {
  expect((await stack.get(path)).headers.get('date')).toMatch(/^Thu, 07 Jan 2027 00:/);
});

it.each([ETA, '/nowhere'])('tells browsers to keep to TLS and not to sniff %s', async (path) => {
  const { headers } = await stack.get(path);
  expect(headers.get('strict-transport-security')).toContain('max-age=');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

it.each([
  ['/nowhere', 'not_found'],
  ['/%zz', 'invalid_request'],
])('refuses %s with a stable code', async (path, code) => {
  expect((await stack.json(path)).code).toBe(code);
});

it('refuses a body over 4 kB, and a URL or headers over 16 kB', async () => {
  const headers = { 'content-type': 'application/json' };
  const body = JSON.stringify('x'.repeat(4096));
  for (const [method, path] of [
    ['POST', '/plan'],
    ['PUT', '/reminders/1'],
    ['PUT', '/countdowns/1'],
  ]) {
    const response = await stack.get(path, { method, headers, body });
    expect([response.status, (await response.json()).code]).toEqual([413, 'too_large']);
  }
  const long = 'x'.repeat(16_384);
  expect((await stack.get(`/eta?stop=${long}`)).status).toBe(431);
  expect((await stack.get('/health', { headers: { long } })).status).toBe(431);
});

describe('the rate limit', () => {
  const [ONE, OTHER] = ['192.0.2.1', '192.0.2.2'];

  async function statusesOf(callers, TRUST_PROXY) {
    const { get } = await ownStack({ settings: { RATE_LIMIT_PER_MINUTE: 2, TRUST_PROXY } });
    const responses = [];
    for (const caller of callers) {
      const headers = { 'x-forwarded-for': caller };
      responses.push(await get('/eta?route=none', { headers }));
    }
    return { statuses: responses.map(({ status }) => status), refusal: responses[2], get };
  }

  it('counts each caller behind a trusted proxy', async () => {
    const { statuses, refusal } = await statusesOf([ONE, ONE, ONE, OTHER], 'loopback');
    expect(statuses).toEqual([200, 200, 429, 200]);
    expect((await refusal.json()).code).toBe('rate_limited');
    expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('counts an IPv6 /64 as one caller', async () => {
    const callers = ['2001:db8::1', '2001:db8:0:0:1:2:3:4', '2001:db8::5:0:0:6', '2001:db8:0:1::1'];
    expect((await statusesOf(callers, 'loopback')).statuses).toEqual([200, 200, 429, 200]);
  });

  it('believes no other forwarded address, and spares /health', async () => {
    const { statuses, get } = await statusesOf([ONE, OTHER, ONE]);
    expect(statuses).toEqual([200, 200, 429]);
    expect((await get('/health')).status).toBe(200);
  });
});

it('keeps what callers send out of logs and metrics', async () => {
  const logged = vi.spyOn(Logger.prototype, 'error').mockReturnValue();
  vi.spyOn(stack.relay.get(BundleService), 'all').mockRejectedValueOnce(new Error('no PRIVATE'));
  onTestFinished(() => vi.restoreAllMocks());

  const headers = { authorization: 'Bearer PRIVATE' };
  expect((await stack.get('/eta?stop=PRIVATE', { headers })).status).toBe(500);
  await stack.get('/PRIVATE', { headers });
  await stack.get('/reminders/PRIVATE', { headers });

  const metrics = await (await stack.get('/metrics')).text();
  expect(metrics).toContain('endpoint="/eta",status="500"');
  expect(logged).toHaveBeenCalledOnce();
  expect(metrics + JSON.stringify(logged.mock.calls)).not.toMatch(/PRIVATE|127\.0\.0\.1/);
});
