import type { timetable as zhHant } from '../zh-Hant/timetable.ts';

export const timetable: typeof zhHant = {};
