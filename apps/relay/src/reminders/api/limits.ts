import { MAX_COUNTDOWNS_PER_INSTALL, MAX_REMINDERS_PER_INSTALL } from '@lailo/contract/reminders';
import { RelayError } from '../../http/relay-error.ts';
import type { Watchlist } from '../engine/watchlist.ts';
import type { Handle } from '../watch.ts';

const PER_INSTALL = { reminder: MAX_REMINDERS_PER_INSTALL, countdown: MAX_COUNTDOWNS_PER_INSTALL };
/** Anyone can make up an install, so the relay's memory has a bound of its own. */
const PER_RELAY = 200_000;

export function assertRoom(watches: Watchlist, { owner, kind }: Handle): void {
  if (watches.ownedBy(owner, kind).length >= PER_INSTALL[kind]) {
    throw new RelayError('limit_reached', `An install can have ${PER_INSTALL[kind]} ${kind}s.`);
  }
  if (watches.size >= PER_RELAY) throw new RelayError('busy', 'The relay is full. Try again soon.');
}
