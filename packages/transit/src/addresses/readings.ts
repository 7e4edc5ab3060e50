import { readAreas, type Area } from './areas.ts';
import { doorNumbered, splitDoor, tidy, type Door } from './door.ts';
import { mouthOf, wayKey } from './keys.ts';
import { CHINESE_NUMBER } from './numerals.ts';

/** One thing that typed text may mean. The register decides between readings. */
export interface Reading extends Area {
  way: string;
  door?: Door | undefined;
  village?: string | undefined;
  /** `door` stands for the mouth of a lane, in case the lane itself is unknown. */
  approximate?: boolean;
  /** The road's English name, if it was typed in English. */
  english?: string;
}

export const POSTCODE = /^(?:[台臺]灣)?[([]?(\d{3})(?:[之,]?\d{2,3})?(?![\d號号鄰巷弄之])/;
export const NEIGHBOURHOOD = new RegExp(`第?(?:\\d+|${CHINESE_NUMBER})鄰`);
const VILLAGE_LENGTHS = [3, 4, 5];

/** 仁里五街 is a road, and 萬里里 a village, so each 里 and 村 may or may not end one. */
function readVillages(text: string): Pick<Reading, 'way' | 'village'>[] {
  const local = text.replace(NEIGHBOURHOOD, '');
  const villages = VILLAGE_LENGTHS.filter((length) => /[里村]/.test(local.charAt(length - 1)));
  return [
    { way: wayKey(local) },
    ...villages.map((length) => {
      const village = local.slice(0, length);
      // With no road, 後寮村 stands for the hamlet 後寮.
      return { village, way: wayKey(local.slice(length) || village.slice(0, -1)) };
    }),
  ];
}

/** The reading, then its alley's mouth on the lane, then the lane's mouth on the road. */
export function withLaneMouths(reading: Reading): Reading[] {
  const mouth = mouthOf(reading.way);
  if (!mouth) return [reading];
  const door = doorNumbered(mouth.number);
  return [reading, ...withLaneMouths({ ...reading, way: mouth.way, door, approximate: true })];
}

export function readAddress(text: string): { postcode: string | undefined; readings: Reading[] } {
  const typed = tidy(text);
  const [prefix = '', postcode] = POSTCODE.exec(typed) ?? [];
  const { before, door } = splitDoor(typed.slice(prefix.length));
  const readings = readAreas(before)
    .flatMap(({ rest, ...area }) => readVillages(rest).map((way) => ({ ...area, ...way, door })))
    .filter(({ way }) => way)
    .flatMap(withLaneMouths);
  return { postcode, readings };
}
