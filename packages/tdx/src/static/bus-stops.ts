import { HEADINGS } from '@lailo/transit';
import { z } from 'zod';
import { busOperator } from './bus-routes.ts';
import { direction, lines, listOf, locationCity, maybe, name, position, text } from './fields.ts';

const sequenceStop = z
  .object({
    StopUID: text,
    StopName: name,
    StopSequence: z.int(),
    StopBoarding: maybe(z.literal([-1, 0, 1])),
    StopPosition: position,
    StationID: maybe(text),
    LocationCityCode: locationCity,
  })
  .transform((row) => ({
    id: row.StopUID,
    name: row.StopName,
    lat: row.StopPosition.lat,
    lon: row.StopPosition.lon,
    sequence: row.StopSequence,
    boarding: ({ [-1]: 'alightOnly', 0: 'both', 1: 'boardOnly' } as const)[row.StopBoarding ?? 0],
    /** Shared by the routes on one sign. Unique only within a region. */
    signId: row.StationID,
    city: row.LocationCityCode,
  }));

export const stopSequence = z
  .object({
    RouteUID: text,
    RouteName: name,
    SubRouteUID: maybe(text),
    SubRouteName: maybe(name),
    Direction: maybe(direction),
    Operators: listOf(busOperator),
    Stops: listOf(sequenceStop),
    UpdateTime: maybe(z.iso.datetime({ offset: true })),
  })
  .transform((row) => ({
    routeId: row.RouteUID,
    routeName: row.RouteName,
    subRouteId: row.SubRouteUID ?? row.RouteUID,
    name: row.SubRouteName ?? row.RouteName,
    direction: row.Direction ?? 0,
    operators: row.Operators,
    stops: row.Stops.sort((a, b) => a.sequence - b.sequence),
    updatedOn: row.UpdateTime?.slice(0, 10) ?? null,
  }));
export type StopSequence = z.output<typeof stopSequence>;

export const stopHeading = z
  .object({ StopUID: text, Bearing: maybe(z.enum(HEADINGS)) })
  .transform((row) => ({ id: row.StopUID, heading: row.Bearing }));

export const busShape = z
  .object({
    RouteUID: text,
    SubRouteUID: maybe(text),
    Direction: maybe(direction),
    Geometry: lines,
  })
  .transform((row) => ({
    routeId: row.RouteUID,
    subRouteId: row.SubRouteUID,
    direction: row.Direction,
    points: row.Geometry.flat(),
  }));
export type BusShape = z.output<typeof busShape>;
