export * from './corridor.ts';
export * from './places.ts';
