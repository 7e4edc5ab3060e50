export * from './day-kinds.ts';
export * from './stop-day.ts';
export * from './trip-times.ts';
