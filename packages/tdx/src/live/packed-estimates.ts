import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { groupBy, type Direction } from '@lailo/transit';
import type { EstimateReport } from '@lailo/transit/arrivals';
import { z } from 'zod';
import { ESTIMATES, STATES } from './estimates.ts';
import type { LiveFeed } from './live-feed.ts';

/** Some of a route's estimates, in a quarter of the room that they take as objects. */
interface EstimateText {
  routeId: string;
  /** JSON tuples, with commas between. */
  text: string;
}

/** All of a route's estimates for keeping, in a tenth of the room again. */
export interface PackedEstimates {
  routeId: string;
  /** A byte to a character, since each of zlib's own results pins a buffer of 16 kB. */
  deflated: string;
}

type PackedBus = [seconds: number, plate: string | null, last: number];
type PackedReport = [
  stopId: string,
  subRouteId: string | null,
  direction: Direction | null,
  sequence: number | null,
  at: number,
  state: number,
  untilDeparture: number | null,
  buses: PackedBus[],
];

function toText(report: EstimateReport): EstimateText {
  const packed: PackedReport = [
    report.stopId,
    report.subRouteId ?? null,
    report.direction ?? null,
    report.sequence ?? null,
    report.at,
    STATES.indexOf(report.state),
    report.nextDeparture === undefined ? null : report.nextDeparture - report.at,
    report.buses.map(({ seconds, plate, last }) => [seconds, plate ?? null, Number(last)]),
  ];
  return { routeId: report.routeId, text: JSON.stringify(packed) };
}

function joinByRoute(texts: EstimateText[]): EstimateText[] {
  return Array.from(
    groupBy(texts, ({ routeId }) => routeId),
    ([routeId, own]) => ({ routeId, text: own.map(({ text }) => text).join() }),
  );
}

export function packEstimates(texts: EstimateText[]): PackedEstimates[] {
  return joinByRoute(texts).map(({ routeId, text }) => ({
    routeId,
    deflated: deflateRawSync(text, { level: 1 }).toString('latin1'),
  }));
}

export function unpackEstimates({ routeId, deflated }: PackedEstimates): EstimateReport[] {
  const text = inflateRawSync(Buffer.from(deflated, 'latin1')).toString();
  return (JSON.parse(`[${text}]`) as PackedReport[]).map(
    ([stopId, subRouteId, direction, sequence, at, state, untilDeparture, buses]) => ({
      routeId,
      subRouteId: subRouteId ?? undefined,
      direction: direction ?? undefined,
      stopId,
      sequence: sequence ?? undefined,
      at,
      state: STATES[state]!,
      buses: buses.map(([seconds, plate, last]) => ({
        seconds,
        plate: plate ?? undefined,
        last: !!last,
      })),
      nextDeparture: untilDeparture === null ? undefined : at + untilDeparture,
    }),
  );
}

/** N1 for `packEstimates`: the country has some 300,000 rows, and each poll replaces them all. */
export const ESTIMATE_TEXTS: LiveFeed<EstimateText> = {
  ...ESTIMATES,
  row: z.compile(ESTIMATES.row.transform(toText)),
  merge: joinByRoute,
};
