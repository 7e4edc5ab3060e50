export * from './ends.ts';
export * from './ride-path.ts';
export * from './whole-network.ts';
