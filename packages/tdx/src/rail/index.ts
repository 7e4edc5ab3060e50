export * from './fares.ts';
export { toTraStationId } from './fields.ts';
export * from './live.ts';
export * from './notices.ts';
export * from './timetables.ts';
