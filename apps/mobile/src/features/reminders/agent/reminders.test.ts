import { beforeEach, describe, expect, it } from 'vitest';
import { createPhone, settled, WISH } from './testing/phone.ts';

let phone;
const titles = () => phone.shown.map(({ title }) => title);

/** Arms `id1` for a bus that is 12 minutes away. */
async function arm() {
  await phone.agent.reminders.arm(WISH);
  phone.push.beat({ fireAt: phone.inMinutes(7), dueAt: phone.inMinutes(12) });
  await settled();
}

beforeEach(() => {
  phone = createPhone();
});

describe('arming', () => {
  it('tells the relay ids and no names', async () => {
    await arm();
    const { mode, route, stop, headsign, ...target } = WISH;
    expect(phone.push.armed).toEqual([{ ...target, id: 'id1', channel: { kind: 'stream' } }]);
  });

  it('saves nothing on a failure, and withdraws what the relay may have taken', async () => {
    await phone.enterTunnel();
    await expect(phone.agent.reminders.arm(WISH)).rejects.toThrow('Network');
    await phone.leaveTunnel();
    expect(phone.states()).toEqual([]);
    expect(phone.push.cancelled).toEqual(['id1']);
  });

  it('replaces the one at the same call', async () => {
    await arm();
    await phone.agent.reminders.arm({ ...WISH, leadMin: 3 });
    await phone.agent.reminders.arm({ ...WISH, visit: 2 });
    expect(phone.states()).toEqual(['cancelled', 'armed', 'armed']);
    expect(phone.alarms.has('id1')).toBe(false);
  });

  it('hears an event that overtakes the answer', async () => {
    await arm();
    const answer = phone.push.arm.bind(phone.push);
    phone.push.arm = async (reminder) => {
      const status = await answer(reminder);
      phone.push.fire(reminder.id);
      return settled().then(() => status);
    };
    await phone.agent.reminders.arm({ ...WISH, visit: 2 });
    await settled();
    expect(phone.states()).toEqual(['armed', 'fired']);
    expect(phone.push.cancelled).toEqual(['id2']);
  });
});

describe('firing', () => {
  it.each([
    ['ferry', /sails in about/],
    [undefined, /arrives in/],
  ])('words one that was stored with the mode %s', async (mode, title) => {
    await phone.agent.reminders.arm({ ...WISH, mode });
    await phone.launch();
    phone.push.fire('id1');
    await settled();
    expect(titles()).toEqual([expect.stringMatching(title)]);
  });

  it('shows it once, acknowledges it and lets the phone sleep', async () => {
    await arm();
    expect(phone.held.body).toContain('307');
    phone.push.fire('id1');
    phone.push.fire('id1');
    await phone.agent.reconcile();
    await settled();
    expect(phone.shown).toEqual([
      {
        id: 'id1',
        title: '307 arrives in 4 min',
        body: 'Be ready to board at Taipei Main Station.',
        url: 'lailo://route/TPE16111?dir=0&stop=TPE15250',
      },
    ]);
    expect(phone.push.cancelled).toEqual(['id1']);
    expect([phone.alarms.size, phone.push.listeners.size, phone.held]).toEqual([0, 0, null]);
  });

  it.each([
    [2, ['307 arrives in 2 min']],
    [4, ['307 is arriving']],
    [6, []],
  ])('missed for %i minutes in a tunnel, shows %j', async (minutes, expected) => {
    await arm();
    await phone.enterTunnel();
    phone.push.fire('id1');
    phone.pass(minutes);
    await phone.leaveTunnel();
    expect(titles()).toEqual(expected);
    expect(phone.states()).toEqual([expected.length > 0 ? 'fired' : 'expired']);
  });

  it.each([
    [0, '2 stops to Taipei Main Station'],
    [2, 'About 2 min to Taipei Main Station'],
    [4, 'Arriving at Taipei Main Station'],
  ])('tells an alighting rider %i minutes late: %s', async (minutes, title) => {
    await phone.agent.reminders.arm({ ...WISH, type: 'alight', leadMin: undefined });
    await phone.enterTunnel();
    phone.push.fire('id1', { stops: 2 });
    phone.pass(minutes);
    await phone.leaveTunnel();
    expect(titles()).toEqual([title]);
  });

  it('leaves the notification to APNs, and renews its token', async () => {
    phone.push.channel = { kind: 'apns', token: 'aa', environment: 'production' };
    await arm();
    expect(phone.alarms.size).toBe(0);
    phone.push.channel = { ...phone.push.channel, token: 'bb' };
    await phone.launch();
    expect(phone.push.armed.at(-1)).toMatchObject({ id: 'id1', channel: { token: 'bb' } });
    phone.push.fire('id1');
    await settled();
    expect([phone.states(), phone.shown, phone.push.cancelled]).toEqual([['fired'], [], []]);
  });
});

describe('the backup alarm', () => {
  it('moves with the bus', async () => {
    await arm();
    phone.push.beat({ fireAt: phone.inMinutes(10), dueAt: phone.inMinutes(15) });
    await settled();
    phone.pass(10);
    expect(titles()).toEqual([]);
    phone.pass(1);
    expect(phone.shown).toMatchObject([{ id: 'id1', body: expect.stringContaining('was lost') }]);
  });

  it("is the only notification once it has rung, even if the app wasn't running", async () => {
    await arm();
    phone.push.listeners.clear();
    phone.pass(8);
    phone.push.fire('id1');
    await phone.launch();
    expect(titles()).toEqual(['307 arrives in 4 min']);
    expect(phone.states()).toEqual(['fired']);
  });

  it('is set again if the system drops it before its time', async () => {
    await arm();
    phone.alarms.clear();
    phone.push.beat();
    await settled();
    expect([phone.states(), phone.push.cancelled]).toEqual([['armed'], []]);
    phone.pass(8);
    expect(titles()).toEqual(['307 arrives in 4 min']);
  });

  it('is shown by the app when the system holds it back', async () => {
    await arm();
    phone.pass(7.5, { dozing: true });
    await phone.enterTunnel();
    phone.pass(5);
    expect(titles()).toEqual(['307 arrives in 4 min']);
    expect(phone.states()).toEqual(['fired']);
  });
});

describe('reconciling', () => {
  it('sends a cancel made offline, after a restart too', async () => {
    await arm();
    await phone.enterTunnel();
    await phone.agent.reminders.cancel('id1');
    await phone.launch();
    phone.pass(8);
    await phone.leaveTunnel();
    expect([phone.push.cancelled, phone.shown]).toEqual([['id1'], []]);
    expect(phone.store.getState().deletions).toEqual([]);
  });

  it('arms again one that the relay has lost', async () => {
    await arm();
    phone.push.reminders.clear();
    phone.push.beat();
    await settled();
    expect(phone.push.reminders.get('id1').state).toBe('armed');
  });

  it('arms it again for the same bus, and lets no second one go', async () => {
    await phone.agent.reminders.arm({ ...WISH, following: true });
    phone.push.beat({ plate: 'KKA-0271' });
    await settled();
    phone.push.reminders.clear();
    await phone.agent.reconcile();
    expect(phone.push.armed[1]).toMatchObject({ plate: 'KKA-0271', following: undefined });
  });

  it("doesn't revive one from days ago that the relay has forgotten", async () => {
    await phone.agent.reminders.arm(WISH);
    phone.push.reminders.clear();
    phone.pass(3 * 24 * 60);
    await phone.launch();
    expect([phone.states(), phone.push.armed.length]).toEqual([['expired'], 1]);
  });

  it('stops the service after two hours without the relay', async () => {
    await phone.agent.reminders.arm(WISH);
    phone.pass(121);
    await phone.enterTunnel();
    expect([phone.states(), phone.held, phone.shown]).toEqual([['expired'], null, []]);
  });
});
