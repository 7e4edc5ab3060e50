import { Install } from '@lailo/dev/stack/install.ts';
import { startStack, WEEKDAY_MORNING } from '@lailo/dev/stack/index.ts';
import { DAY } from '@lailo/transit';
import { afterAll, afterEach, beforeAll, beforeEach, expect, vi } from 'vitest';
import { DatabaseService } from '../../database/database.service.ts';

/** Taipei Main Station on 307. */
export const AT_STATION = { routeId: 'TPE16111', direction: 0, stopId: 'TPE15250' };
export const BOARD = { ...AT_STATION, type: 'board', leadMin: 5 };
export const BOARD_FERRY = { ...BOARD, routeId: 'FERRY-CIJIN', stopId: 'FERRY-GUSHAN' };

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 25 });

/** A whole stack for a test file. Each test has a new install, listening, on a new Thursday. */
export function useScene(settings = () => ({})) {
  vi.setConfig({ testTimeout: 60_000, hookTimeout: 180_000 });
  const scene = {
    async listen() {
      const events = (scene.events = []);
      scene.hangUp = await scene.phone.listen((event) => events.push(event));
      await scene.next({ type: 'heartbeat' });
    },
    /** The first event that has these fields. */
    next: (fields) =>
      eventually(() => {
        const wanted = expect.objectContaining(fields);
        expect(scene.events).toContainEqual(wanted);
        return scene.events.find((event) => wanted.asymmetricMatch(event));
      }),
    /** Long enough, by default, for the relay to poll again. */
    pass: (seconds = 20) => scene.stack.clock.advance(seconds * 1000),
    async busIn(seconds, more = {}) {
      return (await scene.control.setEta({ ...AT_STATION, seconds, ...more })).plate;
    },
    rows: async (table) =>
      (await scene.stack.relay.get(DatabaseService).pool.query(`TABLE ${table}`)).rows,
    emptied: (table) => eventually(async () => expect(await scene.rows(table)).toEqual([])),
  };

  let week = 0;
  beforeAll(async () => {
    scene.stack = await startStack({ settings: await settings() });
    scene.control = scene.stack.control;
  });
  beforeEach(async () => {
    await scene.control.reset();
    // These Thursdays run from July, clear of public holidays.
    scene.stack.clock.set(WEEKDAY_MORNING + (25 + week++) * 7 * DAY);
    scene.phone = new Install(scene.stack.relayUrl);
    await scene.listen();
  });
  afterEach(async () => {
    scene.hangUp();
    scene.pass(DAY / 1000);
    await scene.emptied('reminders');
    scene.pass(DAY / 1000);
    await scene.emptied('outgoing_messages');
  });
  afterAll(() => scene.stack.stop());
  return scene;
}
