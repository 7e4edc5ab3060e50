import { describe, expect, it } from 'vitest';
import { markRoute, starredRoute, starredStop } from './model.ts';
import { isStillMarked, recogniseStop, relinkFavourite } from './relinking.ts';

const named = (zh) => ({ zh, en: zh });
const stop = (id, name, heading, metresNorth = 0) => ({
  id,
  name: named(name),
  heading,
  lat: 22.6 + metresNorth / 111_200,
  lon: 120.3,
});
const MARK = stop('old', '台鐵新左營站', 'E');

describe('recogniseStop', () => {
  const recogniseAmong = (stops) =>
    recogniseStop(
      starredStop(MARK),
      stops.map((stop) => ({ stop })),
    );

  it("follows the rider's route when a stop is split into bays", () => {
    const [red35, red60] = [{ name: named('紅35') }, { name: named('紅60') }];
    const around = [
      { stop: stop('near', '台鐵新左營站', 'E', 5), route: red60, direction: 0 },
      { stop: stop('far', '台鐵新左營站', 'E', 80), route: red35, direction: 0 },
    ];
    expect(recogniseStop(starredRoute(markRoute(red35, 0), MARK), around).id).toBe('far');
  });

  it('takes the same side of the road over a nearer one, however 台 is written', () => {
    const around = [
      stop('across', '台鐵新左營站', 'W', 5),
      stop('moved', '臺鐵新左營站', 'NE', 60),
    ];
    expect(recogniseAmong(around).id).toBe('moved');
  });

  it('crosses the road with a route that had been listed on the wrong side', () => {
    const route = { name: named('12') };
    const around = [
      { stop: stop('same', '台鐵新左營站', 'E'), route, direction: 0, headsign: named('高雄車站') },
      {
        stop: stop('across', '台鐵新左營站', 'W', 9),
        route,
        direction: 1,
        headsign: named('小港站'),
      },
    ];
    const toSiaogang = { ...markRoute(route, 1), headsign: named('小港站') };
    expect(recogniseStop(starredRoute(toSiaogang, MARK), around).id).toBe('across');
  });

  it('knows a renamed stop by its spot', () => {
    expect(recogniseAmong([stop('renamed', '高鐵左營站', 'E', 8)]).id).toBe('renamed');
  });

  it('would rather find none than a neighbour or the other side', () => {
    const around = [stop('across', '台鐵新左營站', 'W', 5), stop('next', '重愛路口', 'E', 90)];
    expect(recogniseAmong(around)).toBeUndefined();
  });
});

it("doesn't trust an id that was given to a stop elsewhere", () => {
  expect(isStillMarked(MARK, stop('old', '小港站', 'E', 9000))).toBe(false);
});

describe('relinkFavourite', () => {
  const found = stop('new', '台鐵新左營站', 'E');
  const services = [
    { route: { id: 'KHH1', name: named('紅60') }, direction: 0 },
    { route: { id: 'KHH9', name: named('紅35') }, direction: 1 },
  ];
  const red35 = markRoute({ id: 'KHH1', name: named('紅35') }, 0);

  it('follows a route whose id and direction changed, without counting as an edit', () => {
    const favourite = { ...starredRoute(red35, MARK), updatedAt: 'then' };
    expect(relinkFavourite(favourite, found, services)).toMatchObject({
      refId: 'KHH9',
      direction: 1,
      stop: { id: 'new' },
      updatedAt: 'then',
    });
  });

  it("keeps a stop's narrowing, also to a route that no longer calls", () => {
    const withdrawn = markRoute({ id: 'KHH7', name: named('301') }, 0);
    const { refId, routes } = relinkFavourite(
      starredStop(MARK, [red35, withdrawn]),
      found,
      services,
    );
    expect([refId, ...routes.map(({ id }) => id)]).toEqual(['new', 'KHH9', 'KHH7']);
  });
});
