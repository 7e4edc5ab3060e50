import { ridesOn } from '@lailo/transit/coach';
import { describe, expect, it } from 'vitest';
import { citiesReachedFrom, findCorridor, findRailOffers, widerPair } from './index.ts';
import { sharedNetwork } from './testing/bundle.ts';

const sample = sharedNetwork();

async function legsOf(pair) {
  const { legs } = await findCorridor(sample.bundle, pair);
  return legs
    .map(({ pattern, board, alight }) => [pattern, board.stop, alight.stop])
    .map((named) => named.map(({ name }) => name.zh).join(' '))
    .sort();
}
const legsBetween = (from, to) => legsOf(sample.pair(from, to));

describe('findCorridor', () => {
  it("finds every operator's variants between two counties, at their terminals", async () => {
    expect(await legsBetween('臺北市', '宜蘭縣')).toEqual([
      '1571 市府轉運站 宜蘭轉運站',
      '1571A 市府轉運站 宜蘭轉運站',
      '1878 圓山轉運站(玉門) 宜蘭轉運站',
      '1878B 南港轉運站東站 宜蘭轉運站',
      '1916 臺北轉運站 宜蘭轉運站',
      '1916A 臺北轉運站 宜蘭轉運站',
    ]);
  });

  it('offers only the variant that serves both stops', async () => {
    expect(await legsBetween('板橋客運站', '壯圍')).toEqual(['1916 板橋客運站 壯圍']);
  });

  it('offers no ride to a board-only stop', async () => {
    expect(await legsBetween('板橋客運站', '臺北市')).toEqual([]);
  });

  it('counts the terminal next door as part of a station', async () => {
    expect(await legsBetween('臺北車站', '桃園機場第二航廈')).toEqual([
      '1819 臺北轉運站 桃園機場第二航廈',
    ]);
  });

  it('goes from a stop to the rest of its county, and from no place to itself', async () => {
    expect(await legsBetween('小灣', '屏東縣')).toContain('9189 小灣 恆春轉運站');
    expect(await legsBetween('屏東縣', '屏東縣')).toEqual([]);
  });

  it('lists each trip of a joint route once, with both operators', async () => {
    const corridor = await findCorridor(sample.bundle, sample.pair('臺北市', '新竹轉運站'));
    const rides = ridesOn('2027-01-07', corridor);
    expect(rides).toHaveLength(51);
    expect(rides[0].leg.operators.map(({ name }) => name.zh)).toEqual(['新竹客運', '三重客運']);
  });

  it('still finds a saved stop that has since been moved and respelled', async () => {
    const { from, to } = sample.pair('臺北轉運站', '臺中市');
    const saved = { ...from, name: { zh: '台北轉運站', en: '' }, lat: from.lat + 0.002 };
    expect(await legsOf({ from: saved, to })).toEqual([
      '1619 臺北轉運站 臺中車站(民族路口)',
      '1619A 臺北轉運站 朝馬站',
    ]);
  });
});

describe('places', () => {
  it.each(['台中車站', ' 臺中 火車站', 'ＴＡＩＣＨＵＮＧ station'])('finds %s once', (text) => {
    expect(sample.places.search(text).map(({ place }) => place)).toEqual([
      sample.named('臺中車站'),
    ]);
  });

  it('lists the cities that a coach really sets down in', async () => {
    const cities = await citiesReachedFrom(sample.bundle, sample.named('板橋客運站'));
    expect(cities.map(({ city }) => city)).toEqual(['YilanCounty']);
  });

  it('widens a pair to its cities only where that finds a coach', async () => {
    const { bundle, pair } = sample;
    expect(await widerPair(bundle, pair('市府轉運站', '朝馬站'))).toEqual(pair('臺北市', '臺中市'));
    expect(await widerPair(bundle, pair('宜蘭轉運站', '朝馬站'))).toBeNull();
  });

  it('offers each railway that has a station at both ends', async () => {
    const offers = async (from, to) =>
      (await findRailOffers(sample.bundle, sample.pair(from, to))).map(
        (offer) => `${offer.kind} ${offer.from.id} ${offer.to.id}`,
      );
    expect(await offers('臺北市', '臺中市')).toEqual(['tra 1000 3300', 'thsr 1000 1040']);
    expect(await offers('臺北轉運站', '臺中車站')).toEqual(['tra 1000 3300']);
    expect(await offers('高鐵左營站', '小灣')).toEqual([]);
  });
});
