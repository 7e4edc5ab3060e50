import { OUTAGE_KINDS } from '@lailo/dev/stack/index.ts';
import { MINUTE, SECOND } from '@lailo/transit';
import { describe, expect, it } from 'vitest';
import { PATIENTLY, TAIPEI_307, ownStack } from '../testing/stack.ts';

const ETA = `/eta?route=${TAIPEI_307}&dir=0`;
const trackedIn = (etas) => etas.filter(({ status, seconds }) => status === 'normal' && seconds);

describe('when TDX fails', () => {
  it.each(OUTAGE_KINDS)('%s: the last value keeps its true age, then recovers', async (kind) => {
    const { json, control, clock } = await ownStack();
    const before = trackedIn(await json(ETA));
    expect(before.length).toBeGreaterThan(0);

    await control.startOutage(kind, 6 * SECOND);
    clock.advance(MINUTE);
    expect(trackedIn(await json(ETA))).toEqual(before);

    await control.endOutage();
    const updatedAt = async () => {
      clock.advance(5 * SECOND);
      return trackedIn(await json(ETA))[0].updatedAt;
    };
    await expect.poll(updatedAt, PATIENTLY).not.toBe(before[0].updatedAt);
  });

  it('and nothing is cached, the relay says so', async () => {
    const { get, control } = await ownStack();
    await control.startOutage('serverError');
    const response = await get(ETA);
    expect([response.status, response.headers.get('cache-control')]).toEqual([502, 'no-store']);
    expect((await response.json()).code).toBe('source_unavailable');
  });

  it('and the relay is stopped during a request, that request is still answered', async () => {
    const { json, control, clock, relay, stopRelay } = await ownStack();
    const before = await json(ETA);
    await control.startOutage('slow');
    clock.advance(MINUTE);
    const received = new Promise((resolve) => relay.getHttpServer().once('request', resolve));
    const answer = json(ETA);
    await received;
    await stopRelay();
    expect(await answer).toEqual(before);
  });
});
