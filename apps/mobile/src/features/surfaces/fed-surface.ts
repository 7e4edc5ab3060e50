import type { Instant } from '@lailo/transit';
import pLimit from 'p-limit';
import type { CoreServices } from '../../ports/index.ts';
import type { Surface } from '../../ports/surfaces.ts';
import { loadStopEtas } from '../arrivals/useArrivals.ts';
import type { Arrivals, Board } from './frames/board.ts';
import { readBoard, stopIdsFor, type Audience } from './read-board.ts';

type Draw = (board: Board, arrivals: Arrivals | undefined, now: Instant) => Promise<void> | void;

/** A surface whose times the app's own code fetches. A failed fetch leaves the last times up. */
export function createFedSurface(
  { bundle, clock, relay }: Pick<CoreServices, 'bundle' | 'clock' | 'relay'>,
  audience: Audience,
  draw: Draw,
): Surface {
  // Two queues, so that a deleted stop goes at once however slow the network is.
  const [drawInTurn, fetchInTurn] = [pLimit(1), pLimit(1)];
  let arrivals: Arrivals | undefined;

  const redraw = (): Promise<void> =>
    drawInTurn(async () => draw(await readBoard(bundle, audience), arrivals, clock.now()));

  async function fetchTimes(): Promise<void> {
    const stopIds = await stopIdsFor(audience);
    if (stopIds.length === 0) return;
    arrivals = { etas: await loadStopEtas(relay, stopIds), fetchedAt: clock.now() };
  }

  return { redraw, refresh: () => fetchInTurn(fetchTimes).then(redraw, redraw) };
}
