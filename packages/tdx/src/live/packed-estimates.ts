import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { groupBy, type Direction } from '@lailo/transit';
import type { EstimateReport } from '@lailo/transit/arrivals';
import { z } from 'zod';
import { ESTIMATES, STATES } from './estimates.ts';
import type { LiveFeed } from './live-feed.ts';

/** Characters. Below this, deflating takes more time than the room is worth. */
const WORTH_DEFLATING = 1000;

/** Some of a route's estimates, in a small part of the room that they take as objects. */
export interface PackedEstimates {
  routeId: string;
  /** JSON tuples, with commas between. */
  text: string;
  /** Then `text` has a byte to a character, as each of zlib's own results pins a buffer of 16 kB. */
  deflated: boolean;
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

function pack(report: EstimateReport): PackedEstimates {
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
  return { routeId: report.routeId, text: JSON.stringify(packed), deflated: false };
}

function join(routeId: string, rows: PackedEstimates[]): PackedEstimates {
  const text = rows.map((row) => row.text).join();
  if (text.length < WORTH_DEFLATING) return { routeId, text, deflated: false };
  return { routeId, text: deflateRawSync(text, { level: 1 }).toString('latin1'), deflated: true };
}

export function unpackEstimates({ routeId, text, deflated }: PackedEstimates): EstimateReport[] {
  const tuples = deflated ? inflateRawSync(Buffer.from(text, 'latin1')).toString() : text;
  return (JSON.parse(`[${tuples}]`) as PackedReport[]).map(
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

/** N1 for keeping: the country has some 300,000 rows, and each poll replaces them all. */
export const PACKED_ESTIMATES: LiveFeed<PackedEstimates> = {
  ...ESTIMATES,
  row: z.compile(ESTIMATES.row.transform(pack)),
  merge: (rows) => [...groupBy(rows, (row) => row.routeId)].map((route) => join(...route)),
};
