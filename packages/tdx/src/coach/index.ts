export * from './daily-timetable.ts';
export * from './fares.ts';
