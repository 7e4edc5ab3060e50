import { dateOf, instantAt, minutesIntoDay, type Instant } from '@lailo/transit';
import type { Environment } from './relay.ts';

const DEFAULT_PORTS = { PORT: 3000, SIMULATOR_PORT: 3001, APP_PORT: 8081 };
const BUSY_HOURS = { from: 6 * 60, to: 21 * 60 };
const MORNING = 8 * 60;

type PortSetting = keyof typeof DEFAULT_PORTS;

export interface DevPlan {
  ports: Record<PortSetting, number>;
  databaseName: string;
  usesRealTdx: boolean;
  /** Where the clock starts, when it is not the real time. */
  morning: Instant | undefined;
  settings: Environment;
}

/** Each is handed on even when unset, so that the relay's own defaults replace the simulator's. */
const TDX_SETTINGS = [
  'TDX_CLIENT_ID',
  'TDX_CLIENT_SECRET',
  'TDX_BASE_URL',
  'TDX_TOKEN_URL',
  'TDX_CALLS_PER_MINUTE',
  'TDX_MONTHLY_POINTS',
];

/** What `npm run dev` makes of its settings and the time of day. */
export function planDev(environment: Environment, now: Instant): DevPlan {
  function portOf(name: PortSetting): number {
    const port = Number(environment[name] || DEFAULT_PORTS[name]);
    if (Number.isInteger(port) && port > 0 && port <= 65_535) return port;
    throw new Error(`${name} must be a port number, not "${environment[name]}".`);
  }
  const ports = {
    PORT: portOf('PORT'),
    SIMULATOR_PORT: portOf('SIMULATOR_PORT'),
    APP_PORT: portOf('APP_PORT'),
  };

  const usesRealTdx = Boolean(environment.TDX_CLIENT_ID || environment.TDX_CLIENT_SECRET);
  const handedOn = Object.keys(environment).filter((name) => name.startsWith('APNS_'));
  if (usesRealTdx) handedOn.push(...TDX_SETTINGS);

  const minutes = minutesIntoDay(now);
  const isQuiet = minutes < BUSY_HOURS.from || minutes >= BUSY_HOURS.to;
  // The database meters TDX points, so simulated calls must not share one with real calls.
  const suffixes = [usesRealTdx && 'tdx', ports.PORT !== DEFAULT_PORTS.PORT && ports.PORT];
  return {
    ports,
    databaseName: ['lailo_dev', ...suffixes.filter(Boolean)].join('_'),
    usesRealTdx,
    morning: isQuiet && !usesRealTdx ? instantAt(dateOf(now), MORNING) : undefined,
    settings: Object.fromEntries(handedOn.map((name) => [name, environment[name]])),
  };
}
