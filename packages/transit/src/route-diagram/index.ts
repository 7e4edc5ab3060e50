export * from './opening.ts';
export * from './placement.ts';
