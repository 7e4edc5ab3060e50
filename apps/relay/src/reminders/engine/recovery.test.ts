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

it('takes the tables back from a relay without the lock, shuts it out and remembers the bus', async () => {
  await scene.busIn(720);
  const { id } = (await scene.phone.put('reminders', BOARD)).body;
  const rival = await Store.takeOver(database());
  await eventually(() => expect(rival.upkeep(0)).rejects.toThrow('taken over'));
  const [{ key }] = await scene.rows('reminders');
  await expect(rival.write([{ key }])).rejects.toThrow('taken over');
  expect(await scene.rows('reminders')).toMatchObject([{ id }]);

  await scene.control.passStop(AT_STATION);
  scene.pass();
  await eventually(() => scene.listen());
  await scene.next({ type: 'ended', id, reason: 'passed' });
});
