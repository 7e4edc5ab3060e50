import type { City, CityCode, Holidays, Name, Operator, Town } from '@lailo/transit';
import { oncePerBundle } from './driver.ts';

export interface NamedRow {
  name_zh: string;
  name_en: string;
}

export function withName<Row extends NamedRow>({
  name_zh,
  name_en,
  ...rest
}: Row): Omit<Row, keyof NamedRow> & { name: Name } {
  return { ...rest, name: { zh: name_zh, en: name_en } };
}

export interface BundleInfo {
  /** The date of the data. */
  version: string;
  builtAt: string;
  /** Where the snapshot came from. A release accepts only `tdx`. */
  source: string;
}

export const bundleInfo = oncePerBundle(async (bundle): Promise<BundleInfo> => {
  const [info] = await bundle.all<BundleInfo>(
    'SELECT version, built_at AS builtAt, source FROM bundle',
  );
  if (!info) throw new Error('The network bundle has no version. Build it again.');
  return info;
});

export const allCities = oncePerBundle(async (bundle): Promise<City[]> => {
  type Row = NamedRow & Omit<City, 'name'>;
  return (await bundle.all<Row>('SELECT * FROM cities ORDER BY rowid')).map(withName);
});

export const allTowns = oncePerBundle(async (bundle): Promise<Town[]> => {
  type Row = NamedRow & { id: number; city: CityCode };
  return (await bundle.all<Row>('SELECT * FROM towns')).map(withName);
});

export const operatorsById = oncePerBundle(async (bundle): Promise<Map<string, Operator>> => {
  const rows = await bundle.all<NamedRow & Omit<Operator, 'name'>>('SELECT * FROM operators');
  return new Map(rows.map((row) => [row.id, withName(row)]));
});

export const allHolidays = oncePerBundle(async (bundle): Promise<Holidays> => {
  const rows = await bundle.all<{ date: string }>('SELECT date FROM holidays');
  return new Set(rows.map((row) => row.date));
});
