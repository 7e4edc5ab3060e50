import type { ServiceAlert } from '../live.ts';
import type { LocalDate } from '../time.ts';
import type { Fare } from './fares.ts';
import type { Seats } from './seats.ts';
import type { RailLine, TrainFilter, TrainSummary, Way } from './train.ts';

/** A train leaving one station. Its times are the timetable's. */
export interface RailDeparture extends TrainSummary {
  departsAt: string;
  cancelled: boolean;
  platform?: string | undefined;
  /** Only where the way ahead could be by either line. */
  line?: RailLine | undefined;
  /** Only for a train in the live feed. `delay` is in minutes. */
  live?: { delay: number; left: boolean } | undefined;
}

/** A ride on one train, from the rider's origin to their destination. */
export interface RailTrain extends RailDeparture {
  originStation: string;
  destStation: string;
  /** `HH:mm` */
  dep: string;
  arr: string;
  arrivesAt: string;
  /** Only for a ride so long that it could have gone either way round. */
  way?: Way | undefined;
  /** An adult's single in a standard car. */
  fare?: number | undefined;
  seats?: Seats | undefined;
}

export interface RailConnection {
  first: RailTrain;
  second: RailTrain;
}

export interface RailAnswer {
  /** The day that the answer is for. */
  date: LocalDate;
  /** When the timetable came from the operator. */
  fetchedAt: string;
  /** When TRA's delays or THSR's seats did. Absent while there are no recent ones. */
  liveAt?: string | undefined;
  alerts: ServiceAlert[];
}

export interface PairTimetable extends RailAnswer {
  trains: RailTrain[];
  connections: RailConnection[];
  /** Slower changes, each with the filters under which it is the best there is. */
  fallbacks: (RailConnection & { filters: TrainFilter[] })[];
}

export interface StationBoard extends RailAnswer {
  north: RailDeparture[];
  south: RailDeparture[];
}

export interface TrainDetail extends RailAnswer {
  train: TrainSummary;
  line?: RailLine | undefined;
  note?: string | undefined;
  calls: { stationId: string; arrivesAt: string; departsAt: string; cancelled: boolean }[];
  progress?: TrainProgress | undefined;
  /** The rider's part, between two indexes of `calls`. */
  ride?: { board: number; alight: number; fares: Fare[]; seats?: Seats | undefined } | undefined;
}

export interface TrainProgress {
  /** Minutes late. */
  delay: number;
  /** The index of the call where it stands, plus a half once it has left. */
  position: number;
}
