export * from './entries.ts';
export * from './taiwan.ts';
export * from './within.ts';
