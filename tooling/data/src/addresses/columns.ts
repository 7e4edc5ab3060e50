import { nameKey } from '@lailo/transit/addresses';

/** Each county's heading for a column, without its case and punctuation. */
const HEADINGS = {
  county: /^(省市縣市代碼|縣市(代碼|別)?|county(code)?|countrycode)$/,
  town: /^(鄉鎮市區(代碼)?|(地址)?行政區域代碼|areacode|districtcode|town)$/,
  village: /^(村里|village)$/,
  address: /^(地址|fulladdr)$/,
  road: /^(街或?路段|streetroadsection)$/,
  hamlet: /^(地區|area)$/,
  lane: /^(巷|lane)$/,
  alley: /^(弄|alley)$/,
  number: /^(號樓?|number)$/,
  x: /^((twd97)?橫[座坐]標.*|x(382[56])?|經度)$/,
  y: /^((twd97)?縱[座坐]標.*|y(382[56])?|緯度)$/,
  landmark: /^((出入口|地標)?名稱|name)$/,
};
type Column = keyof typeof HEADINGS;
const COLUMNS = Object.keys(HEADINGS) as Column[];

/** A row's value in a column, which is empty where the file lacks that column. */
export type Cells = (column: Column) => string;

/** An empty cell is no number, though `Number` reads it as 0. */
export function numberIn(cell: string): number {
  return cell ? Number(cell.normalize('NFKC')) : NaN;
}

export interface Layout {
  lists: 'addresses' | 'landmarks';
  cellsOf(row: string[]): Cells;
}

const POSITION = { x: '橫座標 (or X)', y: '縱座標 (or Y)' };
const TOWN = { town: '鄉鎮市區代碼 (or TOWN)' };
const PARTS = { road: '街路段', lane: '巷', alley: '弄', number: '號' };

/** Nothing, for a title or an empty row. A header that lacks a needed column is an error. */
export function layoutOf(header: string[]): Layout | undefined {
  const headings = header.map(nameKey);
  const places = new Map(
    COLUMNS.map(
      (column) => [column, headings.findIndex((each) => HEADINGS[column].test(each))] as const,
    ).filter(([, place]) => place >= 0),
  );
  if (places.size < 2) return undefined;

  const lists = places.has('landmark') && !places.has('number') ? 'landmarks' : 'addresses';
  const needed = {
    ...(lists === 'addresses' && { ...TOWN, ...(!places.has('address') && PARTS) }),
    ...POSITION,
  };
  const missing = Object.entries(needed).filter(([column]) => !places.has(column as Column));
  if (missing.length > 0) {
    const whole = missing.some(([column]) => column in PARTS)
      ? ', nor a whole 地址 (or FULL_ADDR)'
      : '';
    throw new Error(`it has no column ${missing.map(([, name]) => name).join(', ')}${whole}.`);
  }
  return {
    lists,
    cellsOf: (row) => (column) => row[places.get(column) ?? row.length]?.trim() ?? '',
  };
}
