import { addDays } from '@lailo/transit';

/** The office calendar of 2027: the rows given, and a working day for every other date. */
export function calendarWith(...rows) {
  const days = Array.from({ length: 365 }, (_, day) => {
    const digits = addDays('2027-01-01', day).replaceAll('-', '');
    return rows.find((row) => row.startsWith(digits)) ?? `${digits},,0,`;
  });
  return ['西元日期,星期,是否放假,備註', ...days].join('\r\n');
}
