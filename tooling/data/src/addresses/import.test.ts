import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { createDatabase } from '@lailo/dev/stack/database.ts';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { importAddresses } from './index.ts';

vi.setConfig({ testTimeout: 60_000, hookTimeout: 120_000 });

const HEADER = '省市縣市代碼,鄉鎮市區代碼,村里,鄰,街路段,地區,巷,弄,號,橫座標,縱座標';
const tower = (number, x = 306_980) =>
  `63000,63000020,西村里,008,信義路五段,,,,${number},${x},2769610`;
const TAIPEI = [HEADER, tower('７號九樓', 306_000), tower('７號')].join('\r\n');

const folder = mkdtempSync(join(tmpdir(), 'lailo-addresses-'));
let database, client;

beforeAll(async () => {
  database = await createDatabase();
  client = new pg.Client(database.url);
  await client.connect();
});
afterAll(async () => {
  await client.end();
  await database.drop();
  rmSync(folder, { recursive: true });
});

function load(contents, options) {
  const files = Object.entries(contents).map(([name, content]) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  });
  return importAddresses({ databaseUrl: database.url, files, ...options });
}

async function doorsOf(county) {
  const { rows } = await client.query(
    'SELECT town, village, way || plate AS door, lat, lon FROM address_doors WHERE town / 1000 = $1 ORDER BY number',
    [county],
  );
  return rows;
}

const near = (lat, lon) => ({ lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) });

describe('importAddresses', () => {
  it("turns a county's TWD97 rows for each floor into one door", async () => {
    await load({ 'taipei.csv.gz': gzipSync(`\uFEFF${TAIPEI}`) });
    expect(await doorsOf(63000)).toEqual([
      { town: 63000020, village: '西村里', door: '信義路5段7號', ...near(25.0335, 121.5646) },
    ]);
  });

  it.each([
    [
      'English headings',
      'countycode,areacode,village,neighbor,street、road、section,area,lane,alley,number,x_3826,y_3826\n65000,65000010,新民里,1,文化路,,１２巷,3,７號,296790,2767440',
      { town: 65000010, door: '文化路12巷3弄7號' },
    ],
    [
      "the western islands' own meridian",
      '地址-行政區域代碼,村里,街_路段,地區,巷,弄,號樓,橫座標[E 坐標],縱座標[N 坐標]\n10016030,後寮村,,後寮,,,３５之１８號,308715,2618040',
      { town: 10016030, door: '後寮35之18號', ...near(23.665, 119.5756) },
    ],
    [
      'full-width numbers',
      `${HEADER}\n６５０００,６５００００１０,新民里,１,文化路,,１２,３,７號,２９６７９０．５,２７６７４４０`,
      { town: 65000010, door: '文化路12巷3弄7號', ...near(25.0143, 121.4636) },
    ],
    [
      'a district name that two cities have',
      '鄉鎮市區,街（路段）,巷,弄,號,TWD97橫坐標,TWD97縱坐標\n中正區,義一路,,,1號,325050,2780590',
      { town: 10017010 },
    ],
    [
      'the merged form, with a village and no road',
      'FULL_ADDR,COUNTY,TOWN,VILLAGE,NUMBER,X,Y\n金門縣烏坵鄉大坵村1鄰1號,09020,0902006,0902006-001,1號,119.4533,24.9887',
      { town: 9020060, village: '大坵村', door: '大坵村1號', lat: 24.9887 },
    ],
  ])('reads %s', async (_, content, door) => {
    await load({ 'county.csv': content });
    expect(await doorsOf(Math.floor(door.town / 1000))).toMatchObject([door]);
  });

  it('replaces a county with all its files, and leaves the others', async () => {
    const part = (town, address) =>
      `鄉鎮市區代碼,地址,橫坐標,縱坐標\n${town},${address},247000,2744000`;
    await load({ 'taipei.csv': TAIPEI, 'old.csv': part(1001803, '中華路9號') });
    await load({ 'east.csv': part(1001801, '光復路1號'), 'north.csv': part(1001802, '中正路2號') });
    expect(await doorsOf(10018)).toMatchObject([{ door: '光復路1號' }, { door: '中正路2號' }]);
    expect(await doorsOf(63000)).toHaveLength(1);
  });

  it("keeps a county that another's file has a stray row of, unless forced", async () => {
    const hualien = (number) => `10015,10015010,主商里,1,中山路,,,,${number}號,311800,2652600`;
    await load({ 'hualien.csv': [HEADER, ...[1, 2, 3].map(hualien)].join('\n') });
    const stray = { 'taipei.csv': `${TAIPEI}\n${hualien(9)}` };
    await expect(load(stray)).rejects.toThrow(/Hualien.* has 3 addresses, and these files list 1/);
    expect(await doorsOf(10015)).toHaveLength(3);
    await load(stray, { force: true });
    expect(await doorsOf(10015)).toHaveLength(1);
  });

  const big5 = Buffer.from(
    'TOWN,FULL_ADDR,X,Y\n6300500,\xa4\xa4\xa4\x73\xb8\xf41\xb8\xb9,121.5,25',
    'latin1',
  );

  it('reads Big5 when told to', async () => {
    await load({ 'big5.csv': big5 }, { encoding: 'big5' });
    expect(await doorsOf(63000)).toMatchObject([{ town: 63000050, door: '中山路1號' }]);
  });

  it.each([
    ['big5.csv', big5, /big5.csv: it is not utf-8 text.*--encoding big5/],
    ['short.csv', TAIPEI.replace('縱座標', '備註'), /no column 縱座標/],
    ['cut.csv.gz', gzipSync(TAIPEI).subarray(0, -20), /unexpected end of file/],
    ['bare.csv', HEADER, /lists no addresses/],
    ['notes.csv', 'hello', /no header/],
    ['far.csv', `${HEADER}\n${tower('1號', 1e5)}`, /row 2: .* is no point in 臺北市/],
    ['gap.csv', `${HEADER}\n${tower('1號', '')}`, /row 2: "", "2769610" is no point/],
    ['kinmen.xlsx', '', /as a CSV/],
    ['other.json', '{}', /lists no addresses/],
  ])('names what is wrong with %s, and keeps the old data', async (name, content, message) => {
    await load({ 'taipei.csv': TAIPEI });
    const files = { 'good.csv': `${HEADER}\n${tower('9號')}`, [name]: content };
    await expect(load(files)).rejects.toThrow(message);
    expect(await doorsOf(63000)).toMatchObject([{ door: '信義路5段7號' }]);
  });

  it('reports a stray bad row', async () => {
    const onProgress = vi.fn();
    await load({ 'taipei.csv': `${TAIPEI}\n${tower('')}` }, { onProgress });
    expect(onProgress).toHaveBeenCalledWith(expect.stringContaining('2 read, 1 skipped (row 4'));
  });

  it("replaces a landmark file's own landmarks alone", async () => {
    const schools = (school_name) =>
      JSON.stringify({
        features: [
          {
            properties: { school_name, address: '[116]臺北市文山區指南路' },
            geometry: { coordinates: [121.57, 24.98] },
          },
        ],
      });
    const attraction = {
      AttractionName: '九份老街',
      PositionLon: 121.84,
      PositionLat: 25.1,
      PostalAddress: { City: '新北市', Town: null },
    };
    await load({
      'schools.geojson': schools('舊校名'),
      'sights.json': JSON.stringify({ Attractions: [attraction] }),
    });
    await load({ 'schools.geojson': schools('國立政治大學') });
    const { rows } = await client.query('SELECT name, city, town FROM landmarks ORDER BY lat');
    expect(rows).toEqual([
      { name: '國立政治大學', city: 'Taipei', town: 63000080 },
      { name: '九份老街', city: 'NewTaipei', town: null },
    ]);
  });
});
