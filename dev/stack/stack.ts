import type { Settings } from '@lailo/relay/config/settings.ts';
import type { Instant } from '@lailo/transit';
import type { DevClock } from '../simulator/clock.ts';
import type { Control } from '../simulator/control/client.ts';
import { startSimulator } from '../simulator/index.ts';
import { seedAddresses } from './addresses.ts';
import { createDatabase } from './database.ts';
import { prepareNetwork, type PreparedNetwork } from './network.ts';
import type { Environment, Relay } from './relay.ts';

export interface StackOptions {
  /** The sample by default. */
  snapshotDir?: string | undefined;
  /** `WEEKDAY_MORNING` by default. */
  now?: Instant | undefined;
  relayPort?: number | undefined;
  simulatorPort?: number | undefined;
  /** The relay's settings. With `DATABASE_URL`, that database is used and kept. */
  settings?: { [Name in keyof Settings]?: string | number | undefined } | undefined;
}

export interface Stack extends PreparedNetwork {
  relayUrl: string;
  simulatorUrl: string;
  databaseUrl: string;
  relay: Relay;
  clock: DevClock;
  control: Control;
  /** Starts another relay on the same simulator and database: see `startRelayProcess`. */
  environment: Environment;
  /** Stops the stack's own relay alone, so that another can take over. */
  stopRelay(): Promise<void>;
  stop(): Promise<void>;
}

const GENEROUS_LIMITS = {
  TDX_CALLS_PER_MINUTE: '60000',
  TDX_MONTHLY_POINTS: '1000000',
  RATE_LIMIT_PER_MINUTE: '10000000',
};

/** The simulator and the real relay on a real database, on free loopback ports by default. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const { now, relayPort = 0, simulatorPort, settings = {} } = options;
  const teardown: (() => Promise<void>)[] = [];
  async function stop(): Promise<void> {
    while (teardown.length > 0) await teardown.pop()?.();
  }

  try {
    const database = settings.DATABASE_URL ? undefined : await createDatabase();
    if (database) teardown.push(database.drop);
    const databaseUrl = database?.url ?? String(settings.DATABASE_URL);

    const network = await prepareNetwork(options.snapshotDir);
    const simulator = await startSimulator({ ...network, now, port: simulatorPort });
    const { clock, control, config, url: simulatorUrl } = simulator;
    teardown.push(simulator.stop);

    const environment: Environment = {
      ...simulator.environment,
      ...GENEROUS_LIMITS,
      BUNDLE_PATH: network.bundlePath,
      ...Object.fromEntries(
        Object.entries(settings).map(([name, value]) => [name, value?.toString()]),
      ),
      DATABASE_URL: databaseUrl,
      SIMULATOR_URL: simulatorUrl,
      PORT: '0',
    };
    // Loaded late, so that callers who want only the network or the simulator do without Nest.
    const { startRelay } = await import('./relay.ts');
    const relay = await startRelay({ ...environment, PORT: String(relayPort) }, clock);
    let closing: Promise<void> | undefined;
    const stopRelay = (): Promise<void> => (closing ??= relay.close());
    teardown.push(stopRelay);
    await seedAddresses(databaseUrl);

    const relayUrl = await relay.getUrl();
    config.relayUrl = relayUrl;
    config.simulated = environment.TDX_BASE_URL === simulator.environment.TDX_BASE_URL;
    const addresses = { relayUrl, simulatorUrl, databaseUrl };
    return { ...network, ...addresses, relay, clock, control, environment, stopRelay, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
