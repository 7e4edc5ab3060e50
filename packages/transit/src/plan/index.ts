export * from './itinerary.ts';
export * from './walking.ts';
