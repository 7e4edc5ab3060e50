import { fileURLToPath } from 'node:url';
import type { BuildOptions } from 'rolldown';
import manifest from './package.json' with { type: 'json' };

const libraries = Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@lailo/'));

/** Compiles the relay and its workspaces ahead of time, since a loader would stay in memory. */
export default {
  cwd: fileURLToPath(new URL('.', import.meta.url)),
  input: { main: 'src/main.ts', 'plan.worker': 'src/plan/plan.worker.ts' },
  platform: 'node',
  external: libraries.map((name) => new RegExp(`^${name}(/|$)`)),
  // As deep as src/database, which finds the migrations by a relative path.
  output: { dir: 'dist/server', cleanDir: true },
} satisfies BuildOptions;
