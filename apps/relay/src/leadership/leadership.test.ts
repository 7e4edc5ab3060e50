import { MINUTE } from '@lailo/transit';
import { expect, it } from 'vitest';
import { DatabaseService } from '../database/database.service.ts';
import { PointsMeter } from '../tdx/points-meter.ts';
import { tdxSpending } from '../tdx/tdx.tables.ts';
import { linkedDatabase } from '../testing/database-link.ts';
import { PATIENTLY, TAIPEI_307, ownStack } from '../testing/stack.ts';

const ETA = `/eta?route=${TAIPEI_307}`;
const healthOf = (stack) => expect.poll(() => stack.json('/health'), PATIENTLY);

it('keeps a second relay unready and away from TDX until the first stops', async () => {
  const first = await ownStack();
  const second = await ownStack({ settings: { DATABASE_URL: first.databaseUrl } });
  expect((await first.get('/health')).status).toBe(200);
  expect((await second.get('/health')).status).toBe(503);
  expect((await second.json(ETA)).code).toBe('unavailable');
  expect(await second.control.usage()).toMatchObject({ calls: 0, tokens: 0 });

  await first.stopRelay();
  await healthOf(second).toMatchObject({ role: 'active' });
  expect((await second.get(ETA)).status).toBe(200);
});

it('serves fresh arrivals without PostgreSQL, and saves their cost when it is back', async () => {
  const database = await linkedDatabase();
  const stack = await ownStack({ settings: { DATABASE_URL: database.url } });
  const [before] = await stack.json(ETA);

  database.cut();
  await healthOf(stack).toMatchObject({ role: 'active', database: 'down' });
  stack.clock.advance(MINUTE);
  const [during] = await stack.json(ETA);
  expect(Date.parse(during.updatedAt)).toBeGreaterThan(Date.parse(before.updatedAt));
  const spent = stack.relay.get(PointsMeter).spentThisMonth;

  database.mend();
  await healthOf(stack).toMatchObject({ role: 'active', database: 'up' });
  const saved = () => stack.relay.get(DatabaseService).db.select().from(tdxSpending);
  await expect.poll(saved, PATIENTLY).toMatchObject([{ points: expect.closeTo(spent, 9) }]);
});

it('steps down on finding that another relay took over while it was cut off', async () => {
  const database = await linkedDatabase();
  const first = await ownStack({ settings: { DATABASE_URL: database.url } });
  const second = await ownStack({ settings: { DATABASE_URL: database.directUrl } });

  database.cut();
  await healthOf(second).toMatchObject({ role: 'active' });
  database.mend();
  await healthOf(first).toMatchObject({ role: 'standby', database: 'up' });
});
