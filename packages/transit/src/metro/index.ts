export * from './diagram/diagram.ts';
export * from './diagram/geometry.ts';
export * from './diagram/lettering.ts';
export * from './diagram/marks.ts';
export * from './network.ts';
export * from './systems.ts';
export * from './train-day.ts';
export * from './train-outlook.ts';
