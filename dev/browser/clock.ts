import { SECOND, type Clock } from '@lailo/transit';
import { readControl } from './simulator.ts';

/** The clock that the simulator and the relay share, followed through every jump. */
export async function followSharedClock(): Promise<Clock> {
  let offset = 0;
  async function catchUp(): Promise<void> {
    const asked = Date.now();
    const { now } = await readControl<{ now: number }>('clock');
    // The answer was true at some time during the request, however slow that was.
    offset = Math.min(Math.max(offset, now - Date.now()), now - asked);
  }
  await catchUp();
  // While the page is offline the clock runs on by itself.
  setInterval(() => catchUp().catch(() => undefined), SECOND);
  return { now: () => Date.now() + offset };
}
