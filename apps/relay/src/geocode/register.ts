import {
  withoutSection,
  type AreaReading,
  type DoorChoice,
  type Landmark,
  type PostalRoad,
  type PostalTown,
  type Reading,
  type Way,
  type WayChoice,
  TOWNS,
} from '@lailo/transit/addresses';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, like, or, sql, type SQL } from 'drizzle-orm';
import { DatabaseService } from '../database/database.service.ts';
import {
  addressDoors,
  addressWays,
  landmarks,
  postalRoads,
  postalTowns,
} from './geocode.tables.ts';

const MOST_CANDIDATES = 200;
/** Odd and even numbers drift apart, so a door across the road counts as this many further. */
const ACROSS_THE_ROAD = 20;

/** What `data:addresses` imported. Keys hold only letters and digits, so are safe in patterns. */
@Injectable()
export class Register {
  private readonly db: DatabaseService['db'];

  constructor(database: DatabaseService) {
    this.db = database.db;
  }

  async ways(readings: Reading[]): Promise<Way[]> {
    if (readings.length === 0) return [];
    const roads = new Set(readings.map(({ way }) => withoutSection(way)));
    return this.db
      .select()
      .from(addressWays)
      .where(inArray(addressWays.road, [...roads]));
  }

  async roadsBeginning(readings: Reading[]): Promise<Way[]> {
    if (readings.length === 0) return [];
    const beginnings = readings.map(({ way, towns }) =>
      and(
        like(addressWays.road, `${way}%`),
        towns === TOWNS
          ? undefined
          : inArray(
              addressWays.town,
              towns.map(({ id }) => id),
            ),
      ),
    );
    return this.db
      .select()
      .from(addressWays)
      .where(and(eq(addressWays.lane, false), or(...beginnings)))
      .orderBy(desc(addressWays.doors))
      .limit(MOST_CANDIDATES);
  }

  /** The doors of each way that have the number asked for, whatever their sub-number. */
  doorsNumbered(choices: WayChoice[]): Promise<DoorChoice[]> {
    return this.doors(choices, sql`AND number = asked.wanted ORDER BY plate, village`);
  }

  nearestDoors(choices: WayChoice[]): Promise<DoorChoice[]> {
    const gap = sql`abs(number - asked.wanted)`;
    return this.doors(
      choices,
      sql`ORDER BY ${gap} + ${gap} % 2 * ${ACROSS_THE_ROAD}, length(plate), plate LIMIT 1`,
    );
  }

  private async doors(choices: WayChoice[], selection: SQL): Promise<DoorChoice[]> {
    if (choices.length === 0) return [];
    const towns = sql.param(choices.map(({ way }) => way.town));
    const ways = sql.param(choices.map(({ way }) => way.key));
    const numbers = sql.param(choices.map(({ reading }) => reading.door?.number));
    const { rows } = await this.db.execute<{ door: DoorChoice['door']; place: number }>(sql`
      SELECT to_json(door) AS door, asked.place::int
      FROM unnest(${towns}::int[], ${ways}::text[], ${numbers}::int[])
        WITH ORDINALITY AS asked (town, way, wanted, place),
      LATERAL (
        SELECT number, plate, village, lat, lon FROM ${addressDoors}
        WHERE town = asked.town AND way = asked.way ${selection}
      ) AS door
      ORDER BY asked.place`);
    return rows.map(({ door, place }) => ({ ...choices[place - 1]!, door }));
  }

  /** Those with a reading's characters in order, and first those that have them together. */
  async landmarks(readings: AreaReading[]): Promise<Landmark[]> {
    if (readings.length === 0) return [];
    const having = (between: string): SQL | undefined =>
      or(
        ...readings.map(({ rest, towns }) =>
          and(
            like(landmarks.key, `%${[...rest].join(between)}%`),
            towns === TOWNS
              ? undefined
              : inArray(landmarks.city, [...new Set(towns.map(({ city }) => city))]),
          ),
        ),
      );
    return this.db
      .select()
      .from(landmarks)
      .where(having('%'))
      .orderBy(sql`(${having('')}) IS NOT TRUE`, sql`length(${landmarks.key})`, landmarks.town)
      .limit(MOST_CANDIDATES);
  }

  postalTowns(postcode?: string): Promise<PostalTown[]> {
    return this.db
      .select()
      .from(postalTowns)
      .where(postcode ? eq(postalTowns.postcode, postcode) : undefined);
  }

  postalRoads(keys: string[]): Promise<PostalRoad[]> {
    return this.db.select().from(postalRoads).where(inArray(postalRoads.key, keys));
  }
}
