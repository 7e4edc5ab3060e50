export * from './activity.ts';
export * from './frames.ts';
