import { expect, test } from 'vitest';
import { at } from '../testing/records.ts';
import { simplifyLine, traceCourse } from './course.ts';

const corner = simplifyLine([at(0), at(1000), at(1000, 1000)]);
const toTens = (values) => values.map((value) => Math.round(value / 10) * 10);

test("a short working takes only its part of the route's line, round the corners", () => {
  const { shape, legMetres, bearings } = traceCourse([at(600, -8), at(1008, 300)], [corner]);
  expect(shape).toHaveLength(3);
  expect(toTens(legMetres)).toEqual([0, 700]);
  expect(toTens(bearings)).toEqual([90, 0]);
});

test('a line drawn the other way is turned round', () => {
  const { bearings } = traceCourse([at(1000, 800), at(1000, 300), at(200)], [corner]);
  expect(toTens(bearings)).toEqual([180, 180, 270]);
});

test('a stop on a spur is passed once each way', () => {
  const spur = simplifyLine([at(0), at(1000), at(0)]);
  const { legMetres, bearings } = traceCourse([at(300), at(990), at(300), at(0)], [spur]);
  expect(toTens([bearings[0], bearings[2], legMetres[3]])).toEqual([90, 270, 300]);
});

test('a detour leaves the line to reach its stop', () => {
  const { shape } = traceCourse([at(0), at(500, -600), at(1000), at(1000, 900)], [corner]);
  expect(Math.min(...shape.map(({ lat }) => lat))).toBeCloseTo(at(500, -600).lat, 6);
});

test("another road's line is not used", () => {
  const { shape, legMetres } = traceCourse([at(0), at(0, -500), at(0, -900)], [corner]);
  expect(shape).toBeNull();
  expect(toTens(legMetres)).toEqual([0, 500, 400]);
});
