import { expect, test } from 'vitest';
import { readListing } from './listing.ts';
import { townOfCode } from './towns.ts';

const XINYI = townOfCode(63000020);

test.each([
  ['臺北市信義區西村里008鄰信義路五段7號', ''],
  ['110台北市信義區西村里8鄰信義路五段7號', ''],
  ['110-615 臺北市信義區信義路五段7號', '西村里'],
  ['008鄰信義路五段7號', '西村里'],
  ['西村里第8鄰信義路五段7號', ''],
  ['西村里十八鄰信義路五段7號', ''],
  ['臺北市信義區西村里信義路五段7號', '西村里'],
])('%s is listed under its road alone', (text, village) => {
  expect(readListing(text, XINYI, village)).toMatchObject({
    village: '西村里',
    way: '信義路5段',
    plate: '7號',
  });
});

test.each([
  ['大坵村1號', '大坵村'],
  ['大坵村12巷1號', '大坵村12巷'],
  ['大坵村一路1號', '大坵村1路'],
])('%s keeps the village that its way is named after', (text, way) => {
  expect(readListing(text, XINYI, '大坵村').way).toBe(way);
});
