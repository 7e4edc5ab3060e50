export * from './door-to-door.ts';
export * from './first-bus.ts';
export * from './itinerary.ts';
export * from './merits.ts';
export * from './night.ts';
export * from './railways.ts';
export * from './stretch.ts';
export * from './walking.ts';
