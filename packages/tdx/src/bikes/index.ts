import { toTaipeiIso, type CityCode } from '@lailo/transit';
import type { BikeCounts, BikeSite, BikeStation } from '@lailo/transit/bikes';
import { z } from 'zod';
import type { TdxQuery } from '../rows.ts';
import { maybe, name, position, text } from '../static/fields.ts';

export type BikeReport = BikeCounts & { id: string };

const OPEN = 1;
const BRAND_PREFIX = /^YouBike ?\d\.\d_/i;

const count = z.int().transform((value) => Math.max(0, value));

const siteFields = z.object({ StationUID: text, StationName: name, StationPosition: position });

const reportFields = z.object({
  StationUID: text,
  ServiceStatus: maybe(z.int()),
  AvailableRentBikes: count,
  AvailableReturnBikes: count,
  AvailableRentBikesDetail: maybe(z.object({ ElectricBikes: count })),
  SrcUpdateTime: maybe(z.iso.datetime({ offset: true })),
  UpdateTime: maybe(z.iso.datetime({ offset: true })),
});

const site = siteFields.transform(({ StationUID, StationName, StationPosition }): BikeSite => ({
  id: StationUID,
  name: StationName.zh.replace(BRAND_PREFIX, ''),
  nameEn: StationName.en.replace(BRAND_PREFIX, ''),
  ...StationPosition,
}));

const report = reportFields
  .refine((row) => row.SrcUpdateTime ?? row.UpdateTime)
  .transform((row): BikeReport => ({
    id: row.StationUID,
    bikes: row.AvailableRentBikes,
    electric: row.AvailableRentBikesDetail?.ElectricBikes,
    docks: row.AvailableReturnBikes,
    open: (row.ServiceStatus ?? OPEN) === OPEN,
    updatedAt: toTaipeiIso(Date.parse((row.SrcUpdateTime ?? row.UpdateTime)!)),
  }));

export function bikeSitesQuery(city: CityCode): TdxQuery<BikeSite> {
  return { path: `/v2/Bike/Station/City/${city}`, select: siteFields.keyof().options, row: site };
}

export function bikeReportsQuery(city: CityCode): TdxQuery<BikeReport> {
  const select = reportFields.keyof().options;
  return { path: `/v2/Bike/Availability/City/${city}`, select, row: report };
}

/** A station that only one of the two lists knows is being built or removed, and is left out. */
export function joinBikeStations(
  sites: readonly BikeSite[],
  reports: readonly BikeReport[],
): BikeStation[] {
  const reportsById = new Map(reports.map((each) => [each.id, each]));
  return sites.flatMap((each) => {
    const counts = reportsById.get(each.id);
    return counts ? { ...each, ...counts } : [];
  });
}
