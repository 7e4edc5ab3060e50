export * from './barriers.ts';
export * from './door-plan.ts';
export * from './ends.ts';
export * from './ride-path.ts';
export * from './whole-network.ts';
