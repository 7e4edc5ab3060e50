import { addDays, weekdayOf, type LocalDate } from '@lailo/transit';
import type { SampleFiles } from './part.ts';

/** The holidays with a fixed date. The lunar ones are left to the real calendar. */
const HOLIDAYS: Record<string, string> = {
  '01-01': '開國紀念日',
  '02-28': '和平紀念日',
  '04-04': '兒童節',
  '05-01': '勞動節',
  '09-28': '教師節',
  '10-10': '國慶日',
  '10-25': '臺灣光復節',
  '12-25': '行憲紀念日',
};
const [SUNDAY, MONDAY, FRIDAY, SATURDAY] = [0, 1, 5, 6];

const holidayOn = (date: LocalDate): string | undefined => HOLIDAYS[date.slice(5)];

export function holidaysIn(years: number[]): LocalDate[] {
  return years.flatMap((year) => Object.keys(HOLIDAYS).map((day) => `${year}-${day}`));
}

function rowFor(date: LocalDate): string {
  const weekday = weekdayOf(date);
  const isMakeUpDay =
    (weekday === FRIDAY && holidayOn(addDays(date, 1))) ||
    (weekday === MONDAY && holidayOn(addDays(date, -1)));
  const note = holidayOn(date) ?? (isMakeUpDay ? '補假' : '');
  const isOff = note || weekday === SATURDAY || weekday === SUNDAY;
  return [date.replaceAll('-', ''), '日一二三四五六'[weekday], isOff ? 2 : 0, note].join();
}

function calendarOf(year: number): string {
  const rows = ['\uFEFF西元日期,星期,是否放假,備註'];
  for (let date = `${year}-01-01`; date <= `${year}-12-31`; date = addDays(date, 1)) {
    rows.push(rowFor(date));
  }
  return `${rows.join('\r\n')}\r\n`;
}

export function calendarFiles(years: number[]): SampleFiles {
  return Object.fromEntries(years.map((year) => [`calendar/${year}.csv`, calendarOf(year)]));
}
