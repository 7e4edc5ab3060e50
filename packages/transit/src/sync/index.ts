export * from './merge.ts';
export * from './tidy.ts';
