export * from './labels.ts';
export * from './saved-places.ts';
