import type { Pattern, Region, Route, Service, ServiceHours } from '@lailo/transit';
import type { Timing } from './timing.ts';

/** Minutes between buses, and the first and last departures. */
const TRUNK = { every: 15, first: 6 * 60, last: 21.5 * 60 };
const URBAN = { every: 30, first: 6.5 * 60, last: 20.5 * 60 };
const RURAL = { every: 60, first: 6.5 * 60, last: 18 * 60 };
const VARIANT = { every: 120, first: 7 * 60, last: 17 * 60 };

const METROPOLISES: Region[] = [
  'Taipei',
  'NewTaipei',
  'Taoyuan',
  'Taichung',
  'Tainan',
  'Kaohsiung',
];

/** Tests, school runs, rides that must be booked, and routes of a few named days. */
const NOT_TO_COUNT_ON = /測試|專車|預約|[週周][一二三四五六日]/;
const VARIANT_NAME = /區間|繞|延|副|小黃|幸福|接駁|觀光|雙層|發車|\d:\d\d/;
/** "Some trips run on to…" describes the main route. */
const ASIDE = /\((部分|白天|假日延)[^)]*\)/;

const [WEEKDAYS, WEEKENDS] = [0b0111110, 0b1000001];

function serviceNamedIn(name: string): Service {
  const noSpecialDays = { added: [], cancelled: [], doubtful: [] };
  if (/假日停駛|平日(?!停駛)/.test(name))
    return { weekdays: WEEKDAYS, holidays: false, ...noSpecialDays };
  const weekdays = /平日停駛|假日/.test(name) ? WEEKENDS : WEEKDAYS | WEEKENDS;
  return { weekdays, holidays: true, ...noSpecialDays };
}

function levelOf(route: Route, name: string, isMain: boolean): typeof TRUNK {
  if (!isMain || VARIANT_NAME.test(name)) return VARIANT;
  if (!METROPOLISES.includes(route.region)) return RURAL;
  return name.includes('幹線') ? TRUNK : URBAN;
}

/** A modest service for a pattern with no schedule, from its name and any hours that it states. */
export function assumedTiming(
  route: Route,
  pattern: Pattern,
  isMain: boolean,
  stated: readonly ServiceHours[] | undefined,
): Timing | undefined {
  const name = pattern.name.zh.replace(ASIDE, '');
  if (NOT_TO_COUNT_ON.test(name)) return undefined;
  const { every, ...usualHours } = levelOf(route, name, isMain);
  const bands = (stated ?? [{ ...usualHours, service: serviceNamedIn(name) }]).map(
    ({ service, first, last }) => ({
      service,
      start: first,
      end: last,
      minMinutes: every,
      maxMinutes: every,
    }),
  );
  return { source: 'assumed', trips: [], bands };
}
