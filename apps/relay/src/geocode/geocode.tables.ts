import type { CityCode } from '@lailo/transit';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

const position = { lat: doublePrecision().notNull(), lon: doublePrecision().notNull() };

export const addressDoors = pgTable(
  'address_doors',
  {
    town: integer().notNull(),
    number: integer().notNull(),
    ...position,
    way: text().notNull(),
    plate: text().notNull(),
    village: text().notNull(),
  },
  ({ town, way, number }) => [index('address_doors_by_way').on(town, way, number)],
);

export const addressWays = pgTable(
  'address_ways',
  {
    town: integer().notNull(),
    doors: integer().notNull(),
    ...position,
    key: text().notNull(),
    /** The key without its section. */
    road: text().notNull(),
    name: text().notNull(),
    lane: boolean().notNull(),
  },
  ({ town, key, road, lane }) => [
    primaryKey({ columns: [town, key] }),
    index('address_ways_by_road').on(road.op('text_pattern_ops'), lane),
  ],
);

export const landmarks = pgTable('landmarks', {
  /** The name of the file that listed it. Importing that name again replaces its rows. */
  source: text().notNull(),
  key: text().notNull(),
  name: text().notNull(),
  city: text().$type<CityCode>(),
  town: integer(),
  ...position,
});

export const postalTowns = pgTable('postal_towns', {
  town: integer().primaryKey(),
  postcode: text().notNull(),
  english: text().notNull(),
  cityEnglish: text().notNull(),
});

export const postalRoads = pgTable(
  'postal_roads',
  { key: text().notNull(), road: text().notNull(), english: text().notNull() },
  ({ key, road }) => [primaryKey({ columns: [key, road] })],
);
