import type { TrainType, Way } from '@lailo/transit/rail';
import { z } from 'zod';
import { lenient } from '../live/fields.ts';

/** TRA's round-island trains end at a second 臺北, so that they call nowhere twice. */
export function toTraStationId(id: string): string {
  return id === '1001' ? '1000' : id;
}

export const stationId = z.string().transform(toTraStationId);

/** A numbered choice. One that isn't listed reads as not given. */
export function coded<const Value>(values: Record<number, Value>): z.ZodType<Value | undefined> {
  return lenient(z.number().transform((code) => values[code]));
}

export const way = coded<Way>({ 0: 'clockwise', 1: 'anticlockwise' });

/** Each type's code, and how its name starts. The first that fits a name is the right one. */
const TYPES: [TrainType, code: number, name: RegExp][] = [
  ['taroko', 1, /^太魯閣/],
  ['puyuma', 2, /^普悠瑪/],
  ['emu3000', 11, /^自強\(3000\)|EMU3000/],
  ['tzeChiang', 3, /^自強/],
  ['chuKuang', 4, /^莒光/],
  ['fuHsing', 5, /^復興/],
  ['fastLocal', 10, /^區間快/],
  ['local', 6, /^區間/],
  ['ordinary', 7, /^普快/],
];

export function toTrainType(code: number, name = ''): TrainType {
  const known =
    TYPES.find(([, each]) => each === code) ?? TYPES.find(([, , start]) => start.test(name));
  return known?.[0] ?? 'other';
}
