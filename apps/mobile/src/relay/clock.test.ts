import { expect, test } from 'vitest';
import { createRelayClock } from './clock.ts';

const RELAY_NOW = Date.parse('2027-01-07T08:00:00+08:00');

function answer(date, cacheControl) {
  return new Headers({ date: new Date(date).toUTCString(), 'cache-control': cacheControl });
}

test.each([-180_000, 180_000])('corrects a phone that is %i ms out', (error) => {
  const clock = createRelayClock({ now: () => RELAY_NOW + error });
  clock.observe(answer(RELAY_NOW, 'public, max-age=5'), 0);
  expect(clock.now()).toBe(RELAY_NOW);
});

test('is not set back by a cached answer, or by one without a date', () => {
  const clock = createRelayClock({ now: () => RELAY_NOW });
  clock.observe(answer(RELAY_NOW - 1_800_000, 'public, max-age=3600'), 0);
  clock.observe(new Headers(), 0);
  expect(clock.now()).toBe(RELAY_NOW);
});

test('is not set back by an answer that waited while the app was suspended', () => {
  const clock = createRelayClock({ now: () => RELAY_NOW });
  clock.observe(answer(RELAY_NOW - 600_000, 'no-store'), 600_000);
  expect(clock.now()).toBe(RELAY_NOW);
});
