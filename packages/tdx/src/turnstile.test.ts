import { expect, it } from 'vitest';
import { Turnstile } from './turnstile.ts';

it('lets the most pressing of those waiting go first', async () => {
  const turnstile = new Turnstile(2);
  const order = [];
  const priorities = { first: 0, rider: 0, reminder: 1 };
  await Promise.all(
    Object.entries(priorities).map(([name, priority]) =>
      turnstile.pass(priority, Infinity).then(() => order.push(name)),
    ),
  );
  expect(order).toEqual(['first', 'reminder', 'rider']);
});

it('turns away at once a call whose turn is further off than its patience', async () => {
  const turnstile = new Turnstile(600_000);
  expect([await turnstile.pass(0, 1000), await turnstile.pass(0, 1000)]).toEqual([true, false]);
});

it('turns away those waiting when it closes', async () => {
  const turnstile = new Turnstile(600_000);
  await turnstile.pass(0, Infinity);
  const waiting = [turnstile.pass(0, Infinity), turnstile.pass(0, Infinity)];
  turnstile.close();
  expect(await Promise.all(waiting)).toEqual([false, false]);
});
