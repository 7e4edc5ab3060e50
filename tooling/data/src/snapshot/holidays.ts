import type { LocalDate } from '@lailo/transit';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const DAY_OFF = '2';

const calendar = z
  .array(
    z.object({ 西元日期: z.string().regex(/^\d{8}$/), 是否放假: z.string(), 備註: z.string() }),
  )
  .min(1);

/** Named holidays and their make-up days in the government's office calendar. */
export function parseHolidays(csv: string): LocalDate[] {
  return calendar
    .parse(parse(csv, { columns: true, trim: true, skip_empty_lines: true }))
    .filter((day) => day.是否放假 === DAY_OFF && day.備註 !== '')
    .map((day) => day.西元日期.replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3'));
}
