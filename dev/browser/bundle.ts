import type { Bundle } from '@lailo/network';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import { simulatorUrl } from './simulator.ts';

/** Held in memory before the app starts, as a phone has it before it ever goes online. */
export async function downloadBundle(): Promise<Bundle> {
  const response = await fetch(`${simulatorUrl}/control/bundle.db`);
  const database = await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
  return { all: (sql, params = []) => database.getAllAsync(sql, params) };
}
