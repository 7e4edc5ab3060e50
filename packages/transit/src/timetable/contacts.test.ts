import { expect, it } from 'vitest';
import { phoneLink, siteLink } from './contacts.ts';

it.each([
  ['0800-000-866', 'tel:0800000866'],
  ['(02)2999-2020', 'tel:0229992020'],
  ['（０３）５２２５１５１', 'tel:035225151'],
  ['02-29822886 0800-003-307', 'tel:0229822886'],
  ['03-5225151 0800-003-307', 'tel:035225151'],
  ['客服 049-2984031#12', 'tel:0492984031'],
  ['無', undefined],
  [null, undefined],
])('dials %s as %s', (phone, link) => {
  expect(phoneLink({ phone })).toBe(link);
});

it('opens only web addresses', () => {
  expect(siteLink({ url: 'https://example.com/' })).toBe('https://example.com/');
  expect(siteLink({ url: 'file:///timetable.pdf' })).toBeUndefined();
});
