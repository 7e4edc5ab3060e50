import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import manifest from '@lailo/relay/package.json' with { type: 'json' };
import release from '@lailo/relay/rolldown.config.ts';
import { execaNode } from 'execa';
import { ROOT } from './paths.ts';
import type { Environment } from './relay.ts';

export interface RelayProcess {
  url: string;
  pid: number | undefined;
  /** Resolves once it has exited. `SIGKILL` is a crash. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

const HEAP_FLAGS = manifest.scripts.start.match(/(?<= )--(?!env-file)\S+/g) ?? [];

async function compile(): Promise<string> {
  const { build } = await import('rolldown');
  const dir = join(release.cwd, '.cache', randomUUID());
  await build({
    ...release,
    input: { ...release.input, main: join(ROOT, 'dev/stack/entries/relay.ts') },
    output: { ...release.output, dir },
  });
  return dir;
}

/**
 * A relay in a process of its own, compiled and started as a release is, on a stack's
 * `environment`. It follows that stack's clock.
 */
export async function startRelayProcess(environment: Environment): Promise<RelayProcess> {
  const dir = await compile();
  const child = execaNode(join(dir, 'main.js'), {
    cwd: ROOT,
    nodeOptions: HEAP_FLAGS,
    env: { ...process.env, ...environment },
    ipc: true,
    stdout: 'inherit',
    stderr: 'inherit',
    reject: false,
  });
  const exited = child.then(() => rm(dir, { recursive: true }));
  return {
    url: String(await child.getOneMessage()),
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
