export * from './alerts.ts';
export * from './estimates.ts';
export * from './live-feed.ts';
export * from './packed-estimates.ts';
export * from './vehicles.ts';
