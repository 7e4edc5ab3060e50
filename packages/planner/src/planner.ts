import { MINUTE, dateOf, type Instant, type LocalDate, type Stop } from '@lailo/transit';
import { nextMorning, worthOffering, type Itinerary } from '@lailo/transit/plan';
import { LRUCache } from 'lru-cache';
import { findCandidates } from './journeys/candidates.ts';
import { chooseJourneys } from './journeys/choice.ts';
import { withoutDoublingBack } from './journeys/doubling-back.ts';
import { toItinerary } from './journeys/itinerary.ts';
import { journeyBy } from './journeys/journey.ts';
import type { Network } from './network/network.ts';
import { Raptor } from './search/raptor.ts';
import { timetableOn, type Timetable } from './timetable/timetable.ts';

export interface TripQuery {
  origin: Stop;
  destination: Stop;
  departAt: Instant;
}

const KEPT_DAYS = 3;

export class Planner {
  private readonly raptor: Raptor;
  private readonly timetables: LRUCache<LocalDate, Timetable>;

  constructor(network: Network) {
    this.raptor = new Raptor(network);
    this.timetables = new LRUCache({
      max: KEPT_DAYS,
      memoMethod: (date) => timetableOn(network, date),
    });
  }

  /** Best first. After the last service they are the next morning's; with no way there are none. */
  plan(query: TripQuery): Itinerary[] {
    const today = this.planAsAsked(query);
    const morning = nextMorning(query.departAt);
    const beatsTheMorning = ({ lastResort, arrTime }: Itinerary): boolean =>
      !lastResort || dateOf(Date.parse(arrTime)) < dateOf(morning);
    if (today.some(beatsTheMorning)) return today;
    const tomorrow = this.planAsAsked({ ...query, departAt: morning });
    return tomorrow.length > 0 ? tomorrow : today;
  }

  private planAsAsked({ origin, destination, departAt }: TripQuery): Itinerary[] {
    const timetable = this.timetables.memo(dateOf(departAt));
    const departure = Math.ceil((departAt - timetable.midnight) / MINUTE);
    const enquiry = { timetable, origin, destination, departure };
    const journeys = chooseJourneys(enquiry, findCandidates(this.raptor, enquiry));
    const walk = journeyBy(enquiry, []);
    return worthOffering(
      journeys.map((journey) => toItinerary(enquiry, withoutDoublingBack(enquiry, journey))),
      walk && toItinerary(enquiry, walk),
    );
  }
}
