import { describe, expect, it } from 'vitest';
import { chooseDoors, chooseWays } from './choices.ts';
import { wayKey } from './keys.ts';
import { readAddress } from './readings.ts';
import { TOWNS } from './towns.ts';

const way = (town, name, doors = 1) => ({
  key: wayKey(name),
  name,
  doors,
  town: TOWNS.find((each) => each.name === town).id,
});
const choose = (text, ways) => chooseWays(ways, readAddress(text).readings);
const names = (choices) => choices.map(({ town, way }) => town.name + way.name);

describe('chooseWays', () => {
  it.each([
    ['萬里加投1號', [way('萬里區', '萬里加投'), way('萬里區', '加投')]],
    ['金包里街1號', [way('金山區', '金包里街'), way('金山區', '街')]],
    ['新市三路1號', [way('淡水區', '新市三路'), way('新市區', '三路')]],
    ['板橋中山路5巷1號', [way('板橋區', '中山路'), way('鶯歌區', '中山路5巷')]],
  ])('is not misled by %s', (text, ways) => {
    expect(choose(text, ways).map((choice) => choice.way)).toEqual([ways[0]]);
  });

  it("gives each town before any town's second section", () => {
    const ways = [
      way('板橋區', '中山路一段', 9),
      way('板橋區', '中山路二段', 8),
      way('鶯歌區', '中山路'),
    ];
    expect(names(choose('中山路', ways))).toEqual([
      '板橋區中山路一段',
      '鶯歌區中山路',
      '板橋區中山路二段',
    ]);
  });
});

describe('chooseDoors', () => {
  const door = (village, lat) => ({ number: 3, plate: '3號', village, lat, lon: 121.5 });
  function villages(text, doors) {
    const [choice] = choose(text, [way('三芝區', '大坑')]);
    return chooseDoors(doors.map((door) => ({ ...choice, door }))).map(({ door }) => door.village);
  }

  it('gives a number in each village that has it, unless one is named', () => {
    const doors = [door('橫山里', 25.25), door('茂長里', 25.27)];
    expect(villages('大坑3號', doors)).toEqual(['橫山里', '茂長里']);
    expect(villages('茂長里五鄰大坑3號', doors)).toEqual(['茂長里']);
  });

  it('gives a building that two villages list once', () => {
    expect(villages('大坑3號', [door('橫山里', 25.25), door('茂長里', 25.2501)])).toHaveLength(1);
  });
});
