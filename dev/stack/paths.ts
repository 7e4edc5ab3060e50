import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** The whole country, where `SNAPSHOT_DIR` names it. */
export const nationalSnapshotDir = process.env.SNAPSHOT_DIR
  ? resolve(ROOT, process.env.SNAPSHOT_DIR)
  : undefined;

/** The options that let `execaNode` run one of the project's TypeScript files. */
export const TYPESCRIPT = {
  cwd: ROOT,
  nodeOptions: ['--import', '@swc-node/register/esm-register'],
};
