import { randomBytes } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createRelayClient } from '../../relay/client.ts';
import { createRelayPush } from './relay-push.ts';

const HEARTBEAT = { type: 'heartbeat', now: '2027-01-07T08:00:00+08:00', reminders: [] };
let fetch, vault, streams, push;

beforeEach(() => {
  vi.useFakeTimers();
  fetch = vi.fn(async () => new Response(null, { status: 204 }));
  vault = { read: vi.fn(async () => null), write: vi.fn(), randomBytes };
  streams = [];
  push = createRelayPush({
    relay: createRelayClient({ url: 'https://relay.test', fetch }),
    vault,
    openStream(url, headers, handlers) {
      const stream = { url, headers, ...handlers, open: true };
      streams.push(stream);
      return () => (stream.open = false);
    },
  });
});

afterEach(() => vi.useRealTimers());

describe('requests', () => {
  it('carry one secret, made once', async () => {
    await Promise.all([push.cancel('a'), push.stopCountdown('b')]);
    expect(vault.write.mock.calls).toEqual([[expect.stringMatching(/^[0-9a-f]{64}$/)]]);
    const sent = {
      method: 'DELETE',
      headers: { authorization: `Bearer ${vault.write.mock.calls[0]}` },
    };
    expect(fetch.mock.calls).toMatchObject([
      ['https://relay.test/reminders/a', sent],
      ['https://relay.test/countdowns/b', sent],
    ]);
  });

  it("keep the old secret through a keychain that can't be read for now", async () => {
    vault.read.mockRejectedValueOnce(new Error('locked')).mockResolvedValue('ab'.repeat(32));
    await expect(push.cancel('a')).rejects.toThrow('locked');
    await push.cancel('a');
    expect(fetch.mock.calls[0][1].headers.authorization).toBe(`Bearer ${'ab'.repeat(32)}`);
  });

  it('tell a reminder that the relay lacks from a relay in trouble', async () => {
    const refuse = (code, status) => Response.json({ code, message: code }, { status });
    fetch.mockResolvedValueOnce(refuse('not_found', 404));
    fetch.mockResolvedValueOnce(refuse('unavailable', 503));
    expect(await push.check('a')).toBeNull();
    await expect(push.check('a')).rejects.toThrow('unavailable');
  });
});

describe('the stream', () => {
  let listener, stop;
  const open = () => streams.map((stream) => stream.open);

  beforeEach(async () => {
    listener = { onEvent: vi.fn(), onLost: vi.fn() };
    stop = push.listen(listener);
    await vi.advanceTimersByTimeAsync(0);
  });

  it("skips what it can't read", () => {
    for (const data of ['{', '{"type":"new"}', JSON.stringify(HEARTBEAT)])
      streams[0].onMessage(data);
    expect(listener.onEvent.mock.calls).toEqual([[HEARTBEAT]]);
  });

  it('is opened again when its heartbeats stop', async () => {
    await vi.advanceTimersByTimeAsync(20_000);
    streams[0].onMessage(JSON.stringify(HEARTBEAT));
    await vi.advanceTimersByTimeAsync(20_000);
    expect(open()).toEqual([true]);
    await vi.advanceTimersByTimeAsync(7000);
    expect(open()).toEqual([false, true]);
    expect(listener.onLost).toHaveBeenCalledOnce();
  });

  it('waits longer after each failure', async () => {
    const pauses = [];
    while (pauses.length < 6) {
      const failedAt = Date.now();
      streams.at(-1).onError();
      streams.at(-1).onError();
      await vi.advanceTimersToNextTimerAsync();
      pauses.push((Date.now() - failedAt) / 1000);
    }
    expect(pauses).toEqual([1, 2, 4, 8, 15, 15]);
  });

  it('stays closed when its listener stops on losing it', async () => {
    listener.onLost.mockImplementation(stop);
    streams[0].onError();
    await vi.advanceTimersByTimeAsync(60_000);
    expect(open()).toEqual([false]);
  });
});
