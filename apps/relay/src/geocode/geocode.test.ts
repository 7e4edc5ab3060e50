import { addressMatchesSchema } from '@lailo/contract/geocode';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sharedStack } from '../testing/stack.ts';

const TOWER = '臺北市信義區信義路五段7號';
const stack = sharedStack();
const get = (q) => stack.get(`/geocode?${new URLSearchParams({ q })}`);
const find = async (q) => addressMatchesSchema.parse(await (await get(q)).json());
const labels = async (q) => (await find(q)).map(({ label }) => label);

describe('/geocode', () => {
  it('places an address', async () => {
    expect(await find(TOWER)).toEqual([
      {
        label: TOWER,
        lat: 25.0335,
        lon: 121.5646,
        name: '信義路五段7號',
        area: '臺北市信義區',
        city: 'Taipei',
        kind: 'address',
      },
    ]);
  });

  it.each([
    ['台北市信義路5段7號', TOWER],
    ['110615 台灣台北市信義區西村里8鄰信義路５段７號89樓之1', TOWER],
    ['信義路五段七號', TOWER],
    ['北市 信義路 5 段 7', TOWER],
    ['信義路7號', TOWER],
    ['臺北市大安區信義路五段7號', TOWER],
    ['No. 7, Sec. 5, Xinyi Rd', TOWER],
    ['89F., No.7, Sec.5, Xinyi Rd., Xinyi Dist., Taipei City 110, Taiwan (R.O.C.)', TOWER],
    ['7 Xinyi Road Section 5', TOWER],
    ['No. 505, Sec. 4, Ren Ai Road', '臺北市信義區仁愛路四段505號'],
    ['台北縣板橋市縣民大道2段7號', '新北市板橋區縣民大道二段7號'],
    ['台灣大道三段九十九號', '臺中市西屯區臺灣大道三段99號'],
    ['高雄四維3路2號', '高雄市苓雅區四維三路2號'],
    ['台南中正路1-1號', '臺南市中西區中正路1號之1'],
    ['後寮35-18號', '澎湖縣白沙鄉後寮35之18號'],
    ['白沙鄉後寮村35之18號', '澎湖縣白沙鄉後寮35之18號'],
  ])('reads %s', async (text, label) => {
    expect(await find(text)).toMatchObject([{ label, kind: 'address' }]);
  });

  it('answers English in English', async () => {
    expect(await find('no 2 lane 150 section 5 xinyi road')).toMatchObject([
      { name: 'No. 2, Ln. 150, Sec. 5, Xinyi Rd.', area: 'Xinyi Dist., Taipei City' },
    ]);
  });

  it.each([
    ['信義路五段9號', TOWER],
    ['信義路五段11巷3弄2號', TOWER],
    ['忠孝西路一段80號', '臺北市中正區忠孝西路一段120號'],
  ])('gives %s the nearest door, on its own side', async (text, label) => {
    expect(await find(text)).toMatchObject([{ label, kind: 'nearest' }]);
  });

  it('gives each town that has a road, and first those that have the number', async () => {
    expect(await labels('中正路')).toHaveLength(3);
    expect((await find('中正路120號')).map(({ kind }) => kind)).toEqual([
      'address',
      'address',
      'nearest',
    ]);
  });

  it.each(['300中正路120號', '新竹中正路120號', '北區中正路120號', '120 Zhongzheng Rd, Hsinchu'])(
    'narrows %s to one town',
    async (text) => expect(await labels(text)).toEqual(['新竹市北區中正路120號']),
  );

  it('completes a road that is half typed', async () => {
    expect(await labels('撫遠')).toEqual(['臺北市松山區撫遠街']);
  });

  it.each([
    ['臺北１０１', '台北101（臺北市信義區）'],
    ['台大醫院', '國立臺灣大學醫學院附設醫院（臺北市中正區）'],
    ['台灣大學', '國立臺灣大學（臺北市大安區）'],
    ['台南市 文學館', '國立臺灣文學館（臺南市中西區）'],
  ])('finds the landmark %s', async (text, label) => {
    expect((await labels(text))[0]).toBe(label);
  });

  it.each(['Taipei 101', 'taipei101', '101 taip'])('finds a sight in English: %s', async (text) => {
    expect((await find(text))[0]).toMatchObject({
      label: '台北101（臺北市信義區）',
      name: 'Taipei 101',
      area: 'Xinyi Dist., Taipei City',
    });
  });

  it.each(['高雄市信義路五段7號', '高雄市文學館', '%%', '__', "';--"])(
    'finds nothing for %s',
    async (text) => expect(await find(text)).toEqual([]),
  );

  it('refuses empty and overlong text', async () => {
    for (const text of [' ', '路'.repeat(121)]) expect((await get(text)).status).toBe(400);
  });

  it('answers any jumble of address words', async () => {
    const word = fc.constantFrom(
      ...['台北市', '信義路', '五段', '99999999999', '7', '號', '巷', '之', '里', '鄰', '千', '九'],
      ...['\0', '\\', '%', '"', '{', '𠀀', ' No. ', ' Xinyi Rd ', ' Ln ', 'constructor'],
    );
    const answers = fc.asyncProperty(fc.array(word, { minLength: 1 }), async (words) => {
      expect((await get(words.join(''))).status).toBe(200);
    });
    await fc.assert(answers, { seed: 7, numRuns: 300 });
  });
});
