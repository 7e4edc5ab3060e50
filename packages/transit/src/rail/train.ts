import type { RailKind } from '../network.ts';
import type { Instant, LocalDate } from '../time.ts';

export const RAIL_KINDS = ['tra', 'thsr'] as const satisfies RailKind[];

export const TRAIN_TYPES = [
  'highSpeed',
  'taroko',
  'puyuma',
  'emu3000',
  'tzeChiang',
  'chuKuang',
  'fuHsing',
  'fastLocal',
  'local',
  'ordinary',
  'other',
] as const;
export type TrainType = (typeof TRAIN_TYPES)[number];

export const FACILITIES = ['wheelchair', 'bikes', 'nursing', 'dining'] as const;
export type Facility = (typeof FACILITIES)[number];

/** The ways through Taichung: 山線, 海線, and 成追線 from one to the other. */
export const RAIL_LINES = ['mountain', 'coast', 'chengzhui'] as const;
export type RailLine = (typeof RAIL_LINES)[number];

/** Round the island. Clockwise is north on the west coast and south on the east. */
export const WAYS = ['clockwise', 'anticlockwise'] as const;
export type Way = (typeof WAYS)[number];

export interface RailPair {
  kind: RailKind;
  from: string;
  to: string;
}

/** Names one run of a train. */
export interface TrainId {
  kind: RailKind;
  trainNo: string;
  /** The day that it set out. */
  date: LocalDate;
}

export interface TrainSummary extends TrainId {
  type: TrainType;
  /** A tour or group train, on which ordinary tickets aren't valid. */
  chartered: boolean;
  terminus: string;
  /** Those that it is known to have. */
  facilities: Facility[];
}

export interface TrainCall {
  stationId: string;
  arrival: Instant;
  departure: Instant;
  cancelled: boolean;
}

/** A run as the timetable has it, with two calls or more. */
export interface Train {
  summary: TrainSummary;
  way: Way;
  line: RailLine | undefined;
  note: string | undefined;
  calls: TrainCall[];
}

const SEATS_ONLY: TrainType[] = ['highSpeed', 'taroko', 'puyuma', 'emu3000'];
const RESERVED: TrainType[] = [...SEATS_ONLY, 'tzeChiang', 'chuKuang', 'fuHsing'];
const LOCAL: TrainType[] = ['fastLocal', 'local', 'ordinary'];

/** What a rider can ask of a train. `cards` are EasyCard and iPASS. */
export const FILTER_NAMES = ['reserved', 'local', 'cards', 'bikes', 'wheelchair'] as const;
export type TrainFilter = (typeof FILTER_NAMES)[number];

export const TRAIN_FILTERS: Record<TrainFilter, (train: TrainSummary) => boolean> = {
  reserved: ({ type }) => RESERVED.includes(type),
  local: ({ type, chartered }) => LOCAL.includes(type) && !chartered,
  cards: ({ type, chartered }) => !chartered && type !== 'other' && !SEATS_ONLY.includes(type),
  bikes: ({ facilities }) => facilities.includes('bikes'),
  wheelchair: ({ facilities }) => facilities.includes('wheelchair'),
};
