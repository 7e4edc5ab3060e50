import { expect, it } from 'vitest';
import { STREAMS_PER_CALLER, STREAMS_PER_RELAY, Seats } from './seats.ts';

it("bounds one caller's streams, then everyone's, and frees those that close", () => {
  const seats = new Seats();
  const fill = (caller) => Array.from({ length: STREAMS_PER_CALLER }, () => seats.take(caller));
  fill(0);
  expect(() => seats.take(0)).toThrow('Too many');

  for (let caller = 1; caller < STREAMS_PER_RELAY / STREAMS_PER_CALLER; caller++) fill(caller);
  expect(() => seats.take(99)).toThrow('Too many');
  seats.leave(0);
  expect(() => seats.take(0)).not.toThrow();
});
