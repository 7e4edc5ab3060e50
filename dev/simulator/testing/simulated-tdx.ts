import { afterAll, beforeEach } from 'vitest';
import { prepareSample } from '../../stack/network.ts';
import { WEEKDAY_MORNING, startSimulator } from '../index.ts';

/** A simulator for one test file, back at its weekday morning before each test. */
export async function simulatedTdx({ snapshotDir, ...options } = {}) {
  const simulator = await startSimulator({
    ...options,
    snapshotDir: snapshotDir ?? (await prepareSample()),
  });
  const { TDX_TOKEN_URL, TDX_BASE_URL, TDX_CLIENT_ID, TDX_CLIENT_SECRET } = simulator.environment;

  // Held still, so that several calls see one moment however slow the machine is.
  let now = WEEKDAY_MORNING;
  simulator.clock.now = () => now;
  beforeEach(async () => {
    now = WEEKDAY_MORNING;
    await simulator.control.reset();
  });
  afterAll(simulator.stop);

  const signIn = (secret = TDX_CLIENT_SECRET) =>
    fetch(TDX_TOKEN_URL, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: TDX_CLIENT_ID,
        client_secret: secret,
      }),
    });
  const bearer = async () => `Bearer ${(await (await signIn()).json()).access_token}`;
  const get = async (path, query = {}, headers = {}) =>
    fetch(`${TDX_BASE_URL}${path}?${new URLSearchParams({ $format: 'JSON', ...query })}`, {
      headers: { authorization: await bearer(), ...headers },
    });
  const rows = async (path, query) => (await get(path, query)).json();

  async function live(region, routeId) {
    const query = routeId && { $filter: `RouteUID eq '${routeId}'` };
    const area = region === 'InterCity' ? region : `City/${region}`;
    return {
      arrivals: await rows(`/v2/Bus/EstimatedTimeOfArrival/${area}`, query),
      positions: await rows(`/v2/Bus/RealTimeByFrequency/${area}`, query),
      events: await rows(`/v2/Bus/RealTimeNearStop/${area}`, query),
    };
  }

  return {
    ...simulator,
    signIn,
    bearer,
    get,
    rows,
    live,
    goTo: (time) => (now = Date.parse(`${time}+08:00`)),
    wait: (seconds) => (now += seconds * 1000),
  };
}
