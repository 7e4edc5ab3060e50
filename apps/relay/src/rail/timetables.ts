import { timetableQuery } from '@lailo/tdx/rail';
import {
  addDays,
  dateOf,
  MINUTE,
  minutesIntoDay,
  type Instant,
  type LocalDate,
  type RailKind,
} from '@lailo/transit';
import { Timetable, type Train } from '@lailo/transit/rail';
import { Injectable } from '@nestjs/common';
import { RelayError } from '../http/relay-error.ts';
import type { CachedFeed } from '../tdx/cached-feed.ts';
import type { Payer } from '../tdx/ration.ts';
import type { Fetched } from '../tdx/slot.ts';
import { TdxService } from '../tdx/tdx.service.ts';
import { ifAvailable } from './if-available.ts';

/** Cancellations and extra trains are added to a timetable during its day. */
const REFRESH_EVERY = 15 * MINUTE;
/** By then the last of yesterday's trains is in, however late. */
const NIGHT_ENDS_MINUTE = 5 * 60;

interface Indexed {
  today: Train[];
  yesterday: Train[] | undefined;
  timetable: Timetable;
}

/** Each operator's timetable for today, fetched whole and indexed once. */
@Injectable()
export class Timetables {
  private readonly days: Record<RailKind, CachedFeed<LocalDate, Train[]>>;
  private readonly indexed: Partial<Record<RailKind, Indexed>> = {};

  constructor(tdx: TdxService) {
    const daysOf = (kind: RailKind): CachedFeed<LocalDate, Train[]> =>
      tdx.feed({
        ttl: REFRESH_EVERY,
        max: 3,
        async load(date, payer) {
          const trains = await tdx.rows(timetableQuery(kind, date), payer);
          // Even in a typhoon, trains are marked as cancelled and not left out.
          if (trains.length > 0) return trains;
          throw new RelayError('source_unavailable', 'TDX has no timetable for today.');
        },
      });
    this.days = { tra: daysOf('tra'), thsr: daysOf('thsr') };
  }

  /** Whatever was fetched last, at no cost. */
  latest(kind: RailKind): Timetable | undefined {
    return this.indexed[kind]?.timetable;
  }

  async get(kind: RailKind, now: Instant, payer: Payer): Promise<Fetched<Timetable>> {
    const date = dateOf(now);
    const atNight = minutesIntoDay(now) < NIGHT_ENDS_MINUTE;
    const [{ value: today, fetchedAt }, dayBefore] = await Promise.all([
      this.days[kind].get(date, payer),
      atNight ? ifAvailable(this.days[kind].get(addDays(date, -1), payer)) : undefined,
    ]);
    const yesterday = dayBefore?.value;

    let indexed = this.indexed[kind];
    if (indexed?.today !== today || indexed.yesterday !== yesterday) {
      const timetable = new Timetable(date, [...(yesterday ?? []), ...today]);
      indexed = this.indexed[kind] = { today, yesterday, timetable };
    }
    return { value: indexed.timetable, fetchedAt };
  }
}
