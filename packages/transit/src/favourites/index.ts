export * from './editing.ts';
export * from './model.ts';
export * from './relinking.ts';
