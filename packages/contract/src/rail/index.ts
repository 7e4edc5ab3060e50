export * from './answers.ts';
export * from './queries.ts';
