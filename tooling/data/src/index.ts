export { buildBundle, type BuildOptions, type BuildReport } from './build-bundle.ts';
