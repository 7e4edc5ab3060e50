export * from './contacts.ts';
export * from './day-kinds.ts';
export * from './footnotes.ts';
export * from './resuming.ts';
export * from './stop-day.ts';
export * from './trip-times.ts';
