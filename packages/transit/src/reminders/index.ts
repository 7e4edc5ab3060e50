export * from './alighting-choice.ts';
export * from './boarding-choice.ts';
export * from './model.ts';
