export { buildBundle } from './build-bundle.ts';
