import { expect, test } from 'vitest';
import { parseHolidays } from './holidays.ts';

const CALENDAR = '西元日期,星期,是否放假,備註\n20270101,五,2,開國紀念日\n';

test.each([
  ['20270228,日,是,和平紀念日', '是否放假 of 20270228 is "是", not 0 or 2'],
  ['20270228,日,,和平紀念日', '是否放假 of 20270228 is "", not 0 or 2'],
  ['20272802,日,2,和平紀念日', '"20272802" is not a date'],
])('%s is refused, not read as an ordinary day', (row, message) => {
  expect(() => parseHolidays(CALENDAR + row)).toThrow(message);
});
