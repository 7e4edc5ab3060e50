import { z } from 'zod';
import { fail, linesOf, nameSchema, readPlace, readYaml, wordsOf } from '../notation.ts';
import type { Place } from '../notation.ts';
import { headwaysSchema } from '../services.ts';

export interface MetroStation extends Place {
  id: string;
}

function readStation([id = '', ...place]: string[]): MetroStation {
  return { id, ...readPlace(place) };
}

/** `O01-O12 O50-O54` runs through two stretches of the line's list. */
function readCourse(course: string, stations: MetroStation[]): MetroStation[] {
  const indexOf = (id: string): number => {
    const index = stations.findIndex((station) => station.id === id);
    return index < 0 ? fail(`no metro station ${id}`) : index;
  };
  return wordsOf(course).flatMap((stretch) => {
    const [from = '', to = from] = stretch.split('-');
    return stations.slice(indexOf(from), indexOf(to) + 1);
  });
}

const lineSchema = z
  .strictObject({
    id: z.string(),
    name: nameSchema,
    colour: z.string(),
    headways: headwaysSchema,
    routes: z.record(z.string(), z.string()),
    expresses: z.array(z.string()).default([]),
    stations: z.string().transform((text) => linesOf(text).map(wordsOf).map(readStation)),
  })
  .transform(({ routes, ...line }) => ({
    ...line,
    routes: Object.entries(routes).map(([id, course]) => ({
      id,
      stations: readCourse(course, line.stations),
    })),
  }));

const systemSchema = z.strictObject({
  lines: z.array(lineSchema),
});

export type MetroLine = z.output<typeof lineSchema>;
export type MetroSystem = z.output<typeof systemSchema>;

export function readSystem(code: string): MetroSystem {
  return readYaml(new URL(`systems/${code}.yaml`, import.meta.url), systemSchema);
}
