import { CITY_CODES, dateOf, foldText, groupBy, toTaipeiIso, uniqueBy } from '@lailo/transit';
import { z } from 'zod';
import { hasEnglish } from '../names.ts';
import { CITIES } from '../places/cities.ts';
import { parseHolidays } from '../snapshot/holidays.ts';
import { CALENDAR_FOLDER, MANIFEST_FILE } from '../snapshot/layout.ts';
import { inserter, nameColumns, type Step } from './step.ts';

const manifest = z.object({ source: z.string(), version: z.string() }).partial();

export const writeVersion: Step = ({ snapshot, network, database }) => {
  const stated = snapshot.read(MANIFEST_FILE, (json) => manifest.parse(JSON.parse(json)));
  const now = Date.now();
  const insert = inserter(database, 'bundle');
  insert({
    version: stated?.version ?? network.updatedOn ?? dateOf(now),
    source: stated?.source ?? 'tdx',
    built_at: toTaipeiIso(now),
  });
};

export const writeHolidays: Step = ({ snapshot, database }) => {
  const files = snapshot.filesIn(CALENDAR_FOLDER).filter((file) => /\/\d{4}\.csv$/.test(file));
  if (files.length === 0) snapshot.notes.push(`${CALENDAR_FOLDER} is empty: no day is a holiday`);
  const dates = new Set(files.flatMap((file) => snapshot.read(file, parseHolidays) ?? []));
  const insert = inserter(database, 'holidays');
  for (const date of dates) insert({ date });
};

export const writePlaces: Step = ({ network, database }) => {
  const insertCity = inserter(database, 'cities');
  for (const code of CITY_CODES) {
    const { name, lat, lon } = CITIES[code];
    insertCity({ code, ...nameColumns(name), lat, lon });
  }
  const insertTown = inserter(database, 'towns');
  for (const { id, city, name } of uniqueBy(network.atlas.towns, (town) => town.id)) {
    insertTown({ id, city, ...nameColumns(name) });
  }
};

/** A company that works in several regions often gives its contacts or English name in only one. */
export const writeOperators: Step = ({ network, database }) => {
  const insert = inserter(database, 'operators');
  const operators = new Set(network.routes.flatMap((route) => route.operators));
  for (const company of groupBy(operators, ({ name }) => foldText(name.zh)).values()) {
    for (const operator of company) {
      const sources = [operator, ...company];
      const { en } = sources.map(({ name }) => name).find(hasEnglish) ?? operator.name;
      insert({
        id: operator.id,
        ...nameColumns({ zh: operator.name.zh, en }),
        phone: sources.find(({ phone }) => phone)?.phone ?? null,
        url: sources.find(({ url }) => url)?.url ?? null,
      });
    }
  }
};
