import { expect, it } from 'vitest';
import { DatabaseService } from '../../database/database.service.ts';
import { Store } from '../storage/store.ts';
import { AT_STATION, BOARD, eventually, useScene } from '../testing/scene.ts';

const scene = useScene();
const database = () => scene.stack.relay.get(DatabaseService);

it('fires while PostgreSQL refuses every write, and catches up afterwards', async () => {
  await scene.busIn(720);
  const { id } = (await scene.phone.put('reminders', BOARD)).body;
  await database().pool.query('ALTER TABLE relay_term RENAME TO out_of_reach');
  expect((await scene.phone.put('reminders', BOARD)).body.code).toBe('unavailable');
  await scene.busIn(310);
  scene.pass();
  await scene.next({ type: 'fired', id });

  await database().pool.query('ALTER TABLE out_of_reach RENAME TO relay_term');
  await scene.emptied('reminders');
  expect(await scene.rows('outcomes')).toMatchObject([{ status: { id, state: 'fired' } }]);
});

it('saves nothing once another relay has taken over, and remembers the bus on taking back', async () => {
  await scene.busIn(720);
  const { id } = (await scene.phone.put('reminders', BOARD)).body;
  await Store.takeOver(database().db);
  expect((await scene.phone.put('reminders', BOARD)).body.code).toBe('unavailable');
  expect(await scene.rows('reminders')).toMatchObject([{ id }]);

  await scene.control.passStop(AT_STATION);
  scene.pass();
  await eventually(() => scene.listen());
  await scene.next({ type: 'ended', id, reason: 'passed' });
});
