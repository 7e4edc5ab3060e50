export * from './alighting-choice.ts';
export { progressOf, type Armed } from './armed.ts';
export * from './boarding-choice.ts';
export * from './destinations.ts';
export * from './machine.ts';
export * from './model.ts';
export { callIn, etaAt, placeOn, type CallRef, type Place, type Way } from './place.ts';
export { WATCH_KINDS, planWatch, type Line, type Plan, type WatchKind, type Wish } from './plan.ts';
export { withoutStale, type Sighting } from './sighting.ts';
