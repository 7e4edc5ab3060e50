import { parseClock, type CityCode, type Direction, type LatLon, type Name } from '@lailo/transit';
import { z } from 'zod';
import { tidyEnglish } from './english.ts';

/** Null where the field is absent or makes no sense. */
export function maybe<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null).catch(null);
}

/** Leaves out the items that make no sense. An absent list is empty. */
export function listOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return maybe(z.array(maybe(item))).transform(
    (items) => items?.filter((each) => each !== null) ?? [],
  );
}

export const text = z
  .string()
  .overwrite((value) => value.replace(/\s+/g, ' ').trim())
  .min(1);

export const english = maybe(text.transform(tidyEnglish));

export function toName(zh: string | null, en: string | null): Name | null {
  return zh === null ? null : { zh, en: en ?? zh };
}

export const name = z
  .object({ Zh_tw: text, En: english })
  .transform(({ Zh_tw, En }): Name => ({ zh: Zh_tw, en: En ?? Zh_tw }));

/** Within Taiwan and its islands, which rules out the (0, 0) of unsurveyed stops. */
export const position = z
  .object({ PositionLat: z.number().min(21).max(27), PositionLon: z.number().min(118).max(123) })
  .transform((point): LatLon => ({ lat: point.PositionLat, lon: point.PositionLon }));

export const clock = z.string().transform(parseClock).pipe(z.number());

export const direction = z.number().transform((value): Direction => (value === 1 ? 1 : 0));

/** The parts of a WKT `LINESTRING` or `MULTILINESTRING`. */
export const lines = z.string().transform((wkt): LatLon[][] =>
  (wkt.match(/(?<=\()[^()]+(?=\))/g) ?? []).map((part) =>
    part.split(',').flatMap((pair) => {
      const [lon, lat] = pair.trim().split(/\s+/).map(Number);
      return lat && lon ? [{ lat, lon }] : [];
    }),
  ),
);

const CITIES_BY_PREFIX: Record<string, CityCode> = {
  TPE: 'Taipei',
  NWT: 'NewTaipei',
  KEE: 'Keelung',
  TAO: 'Taoyuan',
  HSZ: 'Hsinchu',
  HSQ: 'HsinchuCounty',
  MIA: 'MiaoliCounty',
  TXG: 'Taichung',
  CHA: 'ChanghuaCounty',
  NAN: 'NantouCounty',
  YUN: 'YunlinCounty',
  CYI: 'Chiayi',
  CYQ: 'ChiayiCounty',
  TNN: 'Tainan',
  KHH: 'Kaohsiung',
  PIF: 'PingtungCounty',
  ILA: 'YilanCounty',
  HUA: 'HualienCounty',
  TTT: 'TaitungCounty',
  PEN: 'PenghuCounty',
  KIN: 'KinmenCounty',
  LIE: 'LienchiangCounty',
};

export const locationCity = maybe(z.string().transform((code) => CITIES_BY_PREFIX[code] ?? null));
