import type { CityCode } from '@lailo/transit';
import { TOWNS } from '@lailo/transit/addresses';
import type pg from 'pg';
import type { PostalList } from './postal-list.ts';
import type { Staging } from './staging.ts';

/** One row a door: the door's own where there is one, else one of its floors. */
const INSERT_DOORS = `
  INSERT INTO address_doors (town, way, number, plate, village, lat, lon)
  SELECT DISTINCT ON (town, way, number, plate, village) town, way, number, plate, village, lat, lon
  FROM staged WHERE town = ANY($1)
  ORDER BY town, way, number, plate, village, upstairs, lat, lon`;

const INSERT_WAYS = `
  INSERT INTO address_ways (town, key, road, name, lane, doors, lat, lon)
  SELECT town, way, min(road), mode() WITHIN GROUP (ORDER BY name), bool_or(lane),
    count(DISTINCT plate),
    (array_agg(lat ORDER BY number, lat, lon))[count(*) / 2 + 1],
    (array_agg(lon ORDER BY number, lat, lon))[count(*) / 2 + 1]
  FROM staged WHERE town = ANY($1)
  GROUP BY town, way`;

/** Searches see the old rows until the commit. A failure ends the session, which rolls back. */
async function atomically<Result>(
  client: pg.ClientBase,
  work: () => Promise<Result>,
): Promise<Result> {
  await client.query("BEGIN; SELECT pg_advisory_xact_lock(hashtext('lailo.addresses'))");
  const result = await work();
  await client.query('COMMIT');
  return result;
}

async function insert(client: pg.ClientBase, table: string, rows: object[]): Promise<void> {
  await client.query(
    `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
    [JSON.stringify(rows)],
  );
}

function townsOf(city: CityCode): number[] {
  return TOWNS.filter((town) => town.city === city).map(({ id }) => id);
}

export async function countDoors(client: pg.ClientBase, city: CityCode): Promise<number> {
  const { rows } = await client.query<{ count: number }>(
    'SELECT count(*)::int FROM address_doors WHERE town = ANY($1)',
    [townsOf(city)],
  );
  return rows[0]!.count;
}

/** Returns how many doors the county had, and now has. */
export function replaceCounty(
  client: pg.ClientBase,
  city: CityCode,
): Promise<{ before: number; after: number }> {
  const towns = [townsOf(city)];
  return atomically(client, async () => {
    const old = await client.query('DELETE FROM address_doors WHERE town = ANY($1)', towns);
    await client.query('DELETE FROM address_ways WHERE town = ANY($1)', towns);
    const added = await client.query(INSERT_DOORS, towns);
    await client.query(INSERT_WAYS, towns);
    return { before: old.rowCount ?? 0, after: added.rowCount ?? 0 };
  });
}

export function replaceLandmarks(
  client: pg.ClientBase,
  landmarks: Staging['landmarks'],
): Promise<void> {
  const sources = [...new Set(landmarks.map(({ source }) => source))];
  return atomically(client, async () => {
    await client.query('DELETE FROM landmarks WHERE source = ANY($1)', [sources]);
    await insert(client, 'landmarks', landmarks);
  });
}

export function replacePostalList(
  client: pg.ClientBase,
  { towns, roads }: PostalList,
): Promise<void> {
  const townRows = towns.map((town) => ({ ...town, city_english: town.cityEnglish }));
  return atomically(client, async () => {
    await client.query('DELETE FROM postal_towns; DELETE FROM postal_roads');
    await insert(client, 'postal_towns', townRows);
    await insert(client, 'postal_roads', roads);
  });
}
