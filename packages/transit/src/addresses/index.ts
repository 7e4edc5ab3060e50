export type { AreaReading } from './areas.ts';
export * from './choices.ts';
export * from './english.ts';
export * from './keys.ts';
export * from './landmarks.ts';
export * from './listing.ts';
export * from './postal.ts';
export { readAddress, type Reading } from './readings.ts';
export * from './towns.ts';
