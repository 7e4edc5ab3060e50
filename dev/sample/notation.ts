import { readFileSync } from 'node:fs';
import { parseClock, type LatLon } from '@lailo/transit';
import { parse } from 'yaml';
import { z } from 'zod';

export interface BothNames {
  Zh_tw: string;
  En: string;
}

export interface Place extends LatLon {
  /** Its Chinese name, with `~2` or `~3` where a file has several of that name. */
  key: string;
  name: BothNames;
}

export const POINT = /^\d+(\.\d+)?,\d+(\.\d+)?$/;

export const wordsOf = (text: string): string[] => text.trim().split(/\s+/);
export const linesOf = (text: string): string[] => text.trim().split('\n');

export function fail(problem: string): never {
  throw new Error(`The sample network has ${problem}`);
}

/** `25.0461,121.5172` */
export function readPoint(text: string): LatLon {
  const [lat = 0, lon = 0] = text.split(',').map(Number);
  return POINT.test(text) ? { lat, lon } : fail(`"${text}" where a point should be`);
}

/** `板橋 | Banqiao`, or one name for both languages. */
export function readName(text: string): BothNames {
  const [Zh_tw = '', En = Zh_tw] = text.split(' | ');
  return { Zh_tw, En };
}

/** `25.0461,121.5172 臺北車站 Taipei Main Station` */
export function readPlace([point = '', key = '', ...english]: string[]): Place {
  const Zh_tw = key.replace(/~\d+$/, '');
  return { key, name: { Zh_tw, En: english.join(' ') || Zh_tw }, ...readPoint(point) };
}

export function readTime(text: string): number {
  return parseClock(text) ?? fail(`"${text}" where a time should be`);
}

export const nameSchema = z.string().transform(readName);

export function readYaml<Content>(file: URL, schema: z.ZodType<Content>): Content {
  // The failsafe schema reads every value as text, which keeps the zeros that ids start with.
  const result = schema.safeParse(parse(readFileSync(file, 'utf8'), { schema: 'failsafe' }));
  return result.data ?? fail(`a mistake in ${file.pathname}: ${result.error?.message}`);
}

export function positionOf({ lat, lon }: LatLon): { PositionLat: number; PositionLon: number } {
  return { PositionLat: Number(lat.toFixed(6)), PositionLon: Number(lon.toFixed(6)) };
}

/** A line's points as well-known text writes them. */
export function wktPoints(points: LatLon[]): string {
  return `(${points.map(({ lat, lon }) => `${lon} ${lat}`).join(', ')})`;
}
