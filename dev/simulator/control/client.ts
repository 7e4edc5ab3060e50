import type { Instant, Region } from '@lailo/transit';
import type {
  BusAtStop,
  EtaOrder,
  PlatedBus,
  RetimeOrder,
  RouteListing,
  RouteReport,
  StatusOrder,
  SteeredBus,
} from '../bus/orders.ts';
import type { ClockReading, Outage, OutageKind, StackConfig, TdxUsage } from './schemas.ts';

const CLOSE_SECONDS = 150;

/** The simulator's control API, for Node and the browser. */
export class Control {
  constructor(readonly simulatorUrl: string) {}

  config(): Promise<StackConfig> {
    return this.request('GET', 'config');
  }

  readClock(): Promise<ClockReading> {
    return this.request('GET', 'clock');
  }

  setClock(now: Instant): Promise<ClockReading> {
    return this.request('PUT', 'clock', { now });
  }

  async advanceClock(milliseconds: number): Promise<ClockReading> {
    return this.setClock((await this.readClock()).now + milliseconds);
  }

  routes(region: Region): Promise<RouteListing[]> {
    return this.send('bus/routes', { region });
  }

  /** A route's patterns with their stops, and the buses now on each. */
  route(routeId: string): Promise<RouteReport> {
    return this.send('bus/route', { routeId });
  }

  /** Moves the stop's next bus, which keeps its plate and drives on from there. */
  setEta(order: EtaOrder): Promise<SteeredBus> {
    return this.send('bus/eta', order);
  }

  /** Nearer than the shortest lead of a reminder. */
  bringClose(bus: BusAtStop): Promise<SteeredBus> {
    return this.setEta({ ...bus, seconds: CLOSE_SECONDS });
  }

  /** Puts the stop's next bus just beyond it. */
  passStop(bus: BusAtStop): Promise<SteeredBus> {
    return this.send('bus/pass', bus);
  }

  async setStatus(order: StatusOrder): Promise<void> {
    await this.send('bus/status', order);
  }

  /** Takes a bus out of every feed. Without a plate, no bus of the route is tracked any more. */
  async vanish(bus: { routeId: string; plate?: string }): Promise<void> {
    await this.send('bus/vanish', bus);
  }

  /** The bus stops where it is and reports that its duty has ended. */
  async goOffDuty(bus: PlatedBus): Promise<void> {
    await this.send('bus/off-duty', bus);
  }

  /** Moves or drops one trip in today's `DailyTimeTable` alone. */
  async retime(order: RetimeOrder): Promise<void> {
    await this.send('bus/retime', order);
  }

  outage(): Promise<Partial<Outage>> {
    return this.request('GET', 'outage');
  }

  async startOutage(kind: OutageKind, delayMs?: number): Promise<void> {
    await this.request('PUT', 'outage', { kind, delayMs });
  }

  async endOutage(): Promise<void> {
    await this.request('DELETE', 'outage');
  }

  usage(): Promise<TdxUsage> {
    return this.request('GET', 'usage');
  }

  /** Undoes every order and outage, and zeroes the usage. The clock runs on. */
  async reset(): Promise<void> {
    await this.send('reset');
  }

  /** Calls any feed's control by its name. */
  send<Answer = unknown>(name: string, body: object = {}): Promise<Answer> {
    return this.request('POST', name, body);
  }

  private async request<Answer>(method: string, name: string, body?: object): Promise<Answer> {
    const response = await fetch(`${this.simulatorUrl}/control/${name}`, {
      method,
      ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
    });
    const answer = (await response.json()) as Answer & { Message?: string };
    if (!response.ok) throw new Error(answer.Message ?? `The simulator has no control "${name}"`);
    return answer;
  }
}
