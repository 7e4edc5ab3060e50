export * from './countdowns.ts';
export * from './events.ts';
export * from './notice-text.ts';
export * from './notices.ts';
export * from './requests.ts';
export * from './statuses.ts';
export * from './wording.ts';
