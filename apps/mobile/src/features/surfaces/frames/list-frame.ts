import type { FrameRow, ListFrame } from '@lailo/contract/surfaces';
import {
  arrivalRank,
  callKey,
  displayArrival,
  dueAt,
  epochSeconds,
  formatClock,
  MINUTE,
  type Eta,
  type Instant,
} from '@lailo/transit';
import { TIME_SLOT, type Arrivals, type Board, type BoardRow } from './board.ts';
import { clockPill, type WordPill } from './clock-pill.ts';

export interface FrameOptions {
  at: Instant;
  /** How long after the fetch its times are trusted. */
  freshFor: number;
  rowsPerStop: number;
  wordPill?: WordPill;
}

export const MARK_JOINT = ' · ';

/** Once a bus should have gone, the one after it takes its place, if that one is known. */
function stillToCome(eta: Eta | undefined, at: Instant): Eta | undefined {
  if (!eta) return undefined;
  const due = dueAt(eta) ?? (eta.scheduled && Date.parse(eta.scheduled.at));
  if (due === undefined || at < due + MINUTE) return eta;
  const { following, ...rest } = eta;
  return following && stillToCome({ ...rest, seconds: following.seconds }, at);
}

/** The board as it reads at one moment, which may be long after the fetch. */
export function listFrame(
  { stops, words }: Board,
  arrivals: Arrivals | undefined,
  { at, freshFor, rowsPerStop, wordPill = clockPill }: FrameOptions,
): ListFrame {
  const fetchedAt = arrivals?.fetchedAt ?? at;
  const stale = at - fetchedAt >= freshFor;
  const etas = new Map(arrivals?.etas.map((eta) => [callKey(eta), stillToCome(eta, at)]));

  function wordRow(row: BoardRow): FrameRow {
    const eta = etas.get(row.id);
    const staleSeconds = stale
      ? epochSeconds(at - fetchedAt)
      : displayArrival(eta, fetchedAt).staleSeconds;
    const arrival = { ...displayArrival(eta, at), staleSeconds };
    const marks = [
      arrival.lastBus && words.lastBus,
      arrival.kind === 'scheduled' && (arrival.estimated ? words.estimated : words.scheduled),
    ];
    const mark = marks.filter(Boolean).join(MARK_JOINT);
    return { ...row, ...(mark && { mark }), time: wordPill(arrival, eta, words) };
  }

  const soonest = (rows: BoardRow[]): FrameRow[] =>
    rows
      .map((row) => ({ row, rank: arrivalRank(etas.get(row.id), at) }))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, rowsPerStop)
      .map(({ row }) => wordRow(row));

  return {
    from: epochSeconds(at),
    footer: arrivals ? words.updated.replace(TIME_SLOT, formatClock(fetchedAt)) : words.noTimes,
    stale,
    ...(stops.length === 0 && { notice: words.empty }),
    stops: stops.map((stop) => ({ ...stop, rows: soonest(stop.rows) })),
  };
}
