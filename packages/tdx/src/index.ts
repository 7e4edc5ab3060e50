export * from './client.ts';
export * from './errors.ts';
export * from './points.ts';
export * from './request.ts';
export * from './rows.ts';
export type { WireAnswer } from './wire.ts';
