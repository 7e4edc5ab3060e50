import { addDays, type LocalDate } from '@lailo/transit';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const COLUMNS = ['西元日期', '是否放假', '備註'] as const;
const WORKING_DAY = '0';
const DAY_OFF = '2';

type Day = Record<(typeof COLUMNS)[number], string>;

function checkedHeader(header: string[]): string[] {
  const missing = COLUMNS.find((column) => !header.includes(column));
  if (missing) throw new Error(`its first line has no column ${missing}`);
  return header;
}

function dateOf({ 西元日期: digits }: Day): LocalDate {
  const { data: date } = z.iso.date().safeParse(digits.replace(/^(\d{4})(\d\d)/, '$1-$2-'));
  if (!date) throw new Error(`"${digits}" is not a date such as 20270101`);
  return date;
}

function isDayOff({ 西元日期: digits, 是否放假: flag }: Day): boolean {
  if (flag === WORKING_DAY || flag === DAY_OFF) return flag === DAY_OFF;
  throw new Error(`是否放假 of ${digits} is "${flag}", not ${WORKING_DAY} or ${DAY_OFF}`);
}

/** A download that broke off at the end of a line would lose the later holidays unnoticed. */
function checkWholeYears(dates: ReadonlySet<LocalDate>): void {
  for (const year of new Set([...dates].map((date) => date.slice(0, 4)))) {
    for (let date = `${year}-01-01`; date.startsWith(year); date = addDays(date, 1)) {
      if (dates.has(date)) continue;
      throw new Error(`it has no row for ${date}, and must list every day of ${year}`);
    }
  }
}

/** Named holidays and their make-up days in the government's office calendar. */
export function parseHolidays(csv: string): LocalDate[] {
  const days = parse<Day>(csv, {
    columns: checkedHeader,
    delimiter: [',', ';', '\t'],
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  const holidays = days.filter((day) => isDayOff(day) && day.備註 !== '');
  if (holidays.length === 0) throw new Error('it names no holiday');
  checkWholeYears(new Set(days.map(dateOf)));
  return holidays.map(dateOf);
}
