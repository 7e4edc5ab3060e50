import { startRelayProcess, startStack } from '@lailo/dev/stack/index.ts';
import { Install } from '@lailo/dev/stack/install.ts';
import { MINUTE } from '@lailo/transit';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { ownStack } from '../../testing/stack.ts';
import { AT_STATION, BOARD, eventually } from '../testing/scene.ts';

it(
  'shows each of 1,000 reminders once through a crash and a cut',
  { timeout: 300_000 },
  async () => {
    const stack = await startStack();
    onTestFinished(() => stack.stop(), MINUTE);
    await stack.stopRelay();
    const active = await startRelayProcess(stack.environment);
    onTestFinished(() => active.stop('SIGKILL'));
    const standby = await startRelayProcess(stack.environment);
    onTestFinished(() => standby.stop('SIGKILL'));
    const database = new pg.Client(stack.databaseUrl);
    await database.connect();
    onTestFinished(() => database.end());
    const count = async (table) => (await database.query(`TABLE ${table}`)).rowCount;

    // A replay repeats its event exactly, so a second firing would be a second entry.
    const endings = new Set();
    const shown = () => [...endings].map((text) => JSON.parse(text));
    const listen = (phone) =>
      phone.listen((event) => event.type === 'heartbeat' || endings.add(JSON.stringify(event)));
    const phones = Array.from({ length: 50 }, () => new Install(active.url));
    await Promise.all(phones.map(listen));
    expect((await new Install(standby.url).put('reminders', BOARD)).status).toBe(503);

    const { plate } = await stack.control.setEta({ ...AT_STATION, seconds: 1200 });
    const armed = new Map();
    const leads = [10, 10, 5, 3];
    await Promise.all(
      phones.map(async (phone) => {
        for (let index = 0; index < 20; index++) {
          const { body } = await phone.put('reminders', { ...BOARD, leadMin: leads[index % 4] });
          expect(body).toMatchObject({ state: 'armed', plate });
          armed.set(body.id, phone);
        }
      }),
    );
    async function bringBusTo(seconds) {
      await stack.control.setEta({ ...AT_STATION, plate, seconds });
      stack.clock.advance(20_000);
    }

    await bringBusTo(600);
    await eventually(() => expect(endings.size).toBeGreaterThan(0));
    await active.stop('SIGKILL');
    for (const phone of phones) {
      phone.relayUrl = standby.url;
      await eventually(() => listen(phone));
    }
    await eventually(() => expect(endings.size).toBe(500));

    await bringBusTo(300);
    await database.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
    await eventually(() => expect(endings.size).toBe(750));

    await bringBusTo(180);
    await eventually(async () =>
      expect([endings.size, await count('reminders')]).toEqual([1000, 0]),
    );
    expect(
      shown()
        .filter(({ type }) => type === 'fired')
        .map(({ id }) => id)
        .sort(),
    ).toEqual([...armed.keys()].sort());

    stack.clock.advance(10 * MINUTE);
    await eventually(async () => expect(await count('outgoing_messages')).toBe(0));
  },
);

it('loses no reminder that it had accepted when it is stopped in a rush', async () => {
  const first = await ownStack();
  await first.control.setEta({ ...AT_STATION, seconds: 1200 });
  const phones = Array.from({ length: 100 }, () => new Install(first.relayUrl));
  const arming = phones.map(async (phone) => ({ phone, ...(await phone.put('reminders', BOARD)) }));
  const settled = Promise.allSettled(arming);
  await Promise.any(arming);
  await first.stopRelay();
  const answers = (await settled).flatMap(({ value }) => value ?? []);
  const accepted = answers.filter(({ status }) => status !== 503);
  expect(accepted.length).toBeGreaterThan(0);

  const second = await ownStack({ settings: { DATABASE_URL: first.databaseUrl } });
  for (const { phone, body } of accepted) {
    phone.relayUrl = second.relayUrl;
    expect((await phone.call('GET', `/reminders/${body.id}`)).status).toBe(200);
  }
});
