export * from './cities.ts';
export * from './surroundings.ts';
