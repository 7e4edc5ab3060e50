export * from './arrivals.ts';
export * from './errors.ts';
export * from './fields.ts';
export * from './links.ts';
