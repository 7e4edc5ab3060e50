export * from './maps.ts';
export * from './network.ts';
export * from './station.ts';
