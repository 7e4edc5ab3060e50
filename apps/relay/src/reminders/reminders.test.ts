import { describe, expect, it } from 'vitest';
import { AT_STATION, BOARD, BOARD_FERRY, useScene } from './testing/scene.ts';

const scene = useScene();
const arm = async (wish = BOARD) => (await scene.phone.put('reminders', wish)).body;
const stateOf = async (id) => (await scene.phone.call('GET', `/reminders/${id}`)).body.state;
const firings = () => scene.events.filter(({ type }) => type === 'fired');

describe('boarding', () => {
  it('fires once at 290 s, and leaves only its outcome, for a day', async () => {
    const plate = await scene.busIn(720);
    const { id, ...armed } = await arm();
    expect(armed).toMatchObject({ state: 'armed', basis: 'live', plate });
    expect(await scene.rows('reminders')).toHaveLength(1);

    await scene.busIn(310);
    scene.pass();
    expect(await scene.next({ type: 'fired' })).toMatchObject({ id, minutes: 4, basis: 'live' });
    await scene.phone.call('DELETE', `/reminders/${id}`);
    expect([await scene.rows('reminders'), await scene.rows('outgoing_messages')]).toEqual([
      [],
      [],
    ]);
    expect(JSON.stringify(await scene.rows('outcomes'))).not.toMatch(/TPE\d{5}/);
    expect([await stateOf(id), firings().length]).toEqual(['fired', 1]);

    scene.pass(25 * 3600);
    await scene.emptied('outcomes');
  });

  it('expires without firing when the bus passes', async () => {
    await scene.busIn(720);
    const { id } = await arm();
    await scene.control.passStop(AT_STATION);
    scene.pass();
    await scene.next({ type: 'ended', id, reason: 'passed' });
    expect([await stateOf(id), firings()]).toEqual(['expired', []]);
  });

  it.each([
    ['the bus vanishes', (plate) => scene.control.vanish({ routeId: BOARD.routeId, plate })],
    ['TDX fails', () => scene.control.startOutage('serverError')],
  ])('still fires when %s, saying so', async (_, lose) => {
    const plate = await scene.busIn(720);
    const { id, fireAt } = await arm();
    await lose(plate);
    scene.stack.clock.set(Date.parse(fireAt) + 10_000);
    await scene.next({ type: 'fired', id, minutes: 4, basis: 'lost' });
  });

  it('marks the last bus', async () => {
    await scene.busIn(290, { lastBus: true });
    expect(await arm()).toMatchObject({ state: 'fired', lastBus: true });
  });

  it('tells the phone when the firing time moves', async () => {
    await scene.busIn(600);
    const { id, fireAt } = await arm();
    await scene.busIn(500);
    scene.pass();
    const earlier = { asymmetricMatch: (time) => Date.parse(time) < Date.parse(fireAt) - 60_000 };
    await scene.next({ reminders: [expect.objectContaining({ id, fireAt: earlier })] });
  });
});

describe('a phone that was out of reach', () => {
  async function fireUnheard() {
    scene.hangUp();
    await scene.busIn(200);
    return (await arm()).id;
  }

  it('hears of the firing on reconnecting, until it acknowledges it', async () => {
    const id = await fireUnheard();
    await scene.listen();
    await scene.next({ type: 'fired', id });
    await scene.phone.call('DELETE', `/reminders/${id}`);
    scene.hangUp();
    await scene.listen();
    expect(firings()).toEqual([]);
  });

  it('is not called to a bus that has gone', async () => {
    const id = await fireUnheard();
    scene.pass(400);
    await scene.listen();
    expect([firings(), await stateOf(id)]).toEqual([[], 'fired']);
  });
});

describe('alighting', () => {
  async function board() {
    const { stops } = (await scene.control.route(BOARD.routeId)).patterns.find(
      ({ direction }) => direction === 0,
    );
    const { stopId } = stops[stops.findIndex((stop) => stop.stopId === BOARD.stopId) + 8];
    const plate = await scene.busIn(60);
    const armed = await arm({ ...AT_STATION, type: 'alight', boardStopId: BOARD.stopId, stopId });
    expect(armed).toMatchObject({ state: 'armed', plate });
    return { id: armed.id, plate, stopId };
  }

  it('follows the nearest bus upstream to the destination', async () => {
    const { id, plate, stopId } = await board();
    await scene.busIn(100, { stopId, plate });
    scene.pass();
    const { stops } = await scene.next({ type: 'fired', id, basis: 'live' });
    expect([1, 2]).toContain(stops);
  });

  it('tells the rider when the bus goes off duty', async () => {
    const { id, plate } = await board();
    await scene.control.goOffDuty({ routeId: BOARD.routeId, plate });
    scene.pass();
    await scene.next({ type: 'ended', id, reason: 'offDuty' });
  });
});

it('counts a live countdown down and ends it on arrival', async () => {
  await scene.busIn(530);
  const { id } = (await scene.phone.put('countdowns', AT_STATION)).body;
  const showing = (content) => scene.next({ id, content: expect.objectContaining(content) });
  await showing({ minutes: 8, phase: 0 });
  scene.pass(300);
  await showing({ minutes: 3 });
  scene.pass(260);
  expect((await showing({ phase: 1 })).state).toBe('ended');
});

describe('on a metro', () => {
  const RIDE = { routeId: 'TRTC-BL', direction: 0, type: 'alight', stopId: 'TRTC-BL18' };

  it('goes by the departure and the run time, and asks TDX nothing', async () => {
    const leavesAt = scene.stack.clock.now() + 300_000;
    const departure = new Date(leavesAt).toISOString();
    const { id, fireAt } = await arm({ ...RIDE, boardStopId: 'TRTC-BL12', departure });
    // Four of the six stops, at about two minutes each.
    const minutes = (Date.parse(fireAt) - leavesAt) / 60_000;
    expect(minutes).toBeGreaterThan(5);
    expect(minutes).toBeLessThan(10);
    scene.stack.clock.set(Date.parse(fireAt) + 1000);
    await scene.next({ type: 'fired', id, basis: 'scheduled' });
    expect((await scene.control.usage()).calls).toBe(0);
  });

  it('needs a departure', async () => {
    expect(await arm(RIDE)).toMatchObject({ code: 'invalid_request' });
  });
});

describe('on a ferry', () => {
  const inMinutes = (minutes) => new Date(scene.stack.clock.now() + minutes * 60_000).toISOString();

  it('fires ahead of the departure, and asks TDX nothing', async () => {
    const departure = inMinutes(20);
    const { id, fireAt } = await arm({ ...BOARD_FERRY, departure });
    expect((Date.parse(departure) - Date.parse(fireAt)) / 60_000).toBeCloseTo(5, 1);
    scene.stack.clock.set(Date.parse(fireAt) + 1000);
    await scene.next({ type: 'fired', id, basis: 'scheduled' });
    expect((await scene.control.usage()).calls).toBe(0);
  });

  it('needs a departure', async () => {
    expect(await arm(BOARD_FERRY)).toMatchObject({ code: 'invalid_request' });
  });

  it('takes none for getting off', async () => {
    const crossing = { type: 'alight', boardStopId: 'FERRY-GUSHAN', stopId: 'FERRY-CIJIN' };
    expect(await arm({ ...BOARD_FERRY, ...crossing, departure: inMinutes(20) })).toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining('only boarding'),
    });
  });
});
