import type { LatLon } from '@lailo/transit';

type Point = [lat: number, lon: number];

/** Mid-channel, where stops face each other across water that has no bridge for miles. */
const WATERS: Record<string, Point[]> = {
  'Tamsui River below Guandu Bridge': [
    [25.178, 121.405],
    [25.171, 121.425],
    [25.1645, 121.438],
    [25.155, 121.449],
    [25.14, 121.4555],
    [25.128, 121.4565],
  ],
  'Kaohsiung Harbour': [
    [22.6185, 120.26],
    [22.6165, 120.269],
    [22.612, 120.277],
    [22.598, 120.289],
    [22.585, 120.297],
    [22.573, 120.307],
    [22.555, 120.321],
  ],
};

const REACHES = Object.values(WATERS).flatMap((points) => {
  const line = points.map(([lat, lon]) => ({ lat, lon }));
  return line.slice(1).map((end, index) => ({ start: line[index]!, end }));
});

function isLeftOf(from: LatLon, to: LatLon, point: LatLon): boolean {
  return (
    (to.lon - from.lon) * (point.lat - from.lat) > (to.lat - from.lat) * (point.lon - from.lon)
  );
}

export function crossesWater(from: LatLon, to: LatLon): boolean {
  return REACHES.some(
    ({ start, end }) =>
      isLeftOf(start, end, from) !== isLeftOf(start, end, to) &&
      isLeftOf(from, to, start) !== isLeftOf(from, to, end),
  );
}
