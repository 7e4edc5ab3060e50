import { execaNode } from 'execa';
import { TYPESCRIPT } from './paths.ts';
import type { Environment } from './relay.ts';

export interface RelayProcess {
  url: string;
  pid: number | undefined;
  /** Resolves once it has exited. `SIGKILL` is a crash. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** A relay in a process of its own, on a stack's `environment`. It follows that stack's clock. */
export async function startRelayProcess(environment: Environment): Promise<RelayProcess> {
  const child = execaNode('dev/stack/entries/relay.ts', {
    ...TYPESCRIPT,
    env: { ...process.env, ...environment },
    ipc: true,
    stdout: 'inherit',
    stderr: 'inherit',
    reject: false,
  });
  return {
    url: String(await child.getOneMessage()),
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await child;
    },
  };
}
