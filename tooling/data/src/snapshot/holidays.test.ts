import { expect, test } from 'vitest';
import { calendarWith } from '../testing/calendar.ts';
import { parseHolidays } from './holidays.ts';

const CALENDAR = '西元日期,星期,是否放假,備註\n20270101,五,2,開國紀念日\n';

test.each([
  ['20270228,日,是,和平紀念日', '是否放假 of 20270228 is "是", not 0 or 2'],
  ['20270228,日,,和平紀念日', '是否放假 of 20270228 is "", not 0 or 2'],
  ['20272802,日,2,和平紀念日', '"20272802" is not a date'],
])('%s is refused, not read as an ordinary day', (row, message) => {
  expect(() => parseHolidays(CALENDAR + row)).toThrow(message);
});

test('a year that breaks off at the end of a line is refused', () => {
  const [start] = calendarWith('20270101,五,2,開國紀念日').split('20270901');
  expect(() => parseHolidays(start)).toThrow('it has no row for 2027-09-01');
});
