export * from './alerts.ts';
export * from './etas.ts';
export * from './layout.ts';
export * from './reports.ts';
export * from './vehicles.ts';
