import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { execa } from 'execa';
import { ROOT } from './paths.ts';
import { isListening } from './ports.ts';

export interface WebApp {
  url: string;
  /** Settles when `signal` has stopped it, and rejects if it ends by itself with an error. */
  stopped: Promise<void>;
}

/** Expo's greeting, which names addresses of its own. */
const CHATTER = /^\s*$|^(Starting|Waiting on|Web is waiting|Logs for|Networking has|Skipping)/;

function* withoutChatter(line: unknown): Generator<unknown> {
  if (!CHATTER.test(String(line))) yield line;
}

/** Metro, serving the app's browser entry. */
export async function startWebApp(
  port: number,
  simulatorUrl: string,
  signal: AbortSignal,
): Promise<WebApp> {
  const metro = execa('expo', ['start', '--web', '--localhost', '--port', String(port)], {
    cwd: join(ROOT, 'dev'),
    preferLocal: true,
    env: {
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_SIMULATOR_URL: simulatorUrl,
    },
    stdout: [withoutChatter, 'inherit'],
    stderr: [withoutChatter, 'inherit'],
    buffer: false,
    cancelSignal: signal,
    reject: false,
  });
  const stopped = metro.then(({ failed }) => {
    if (failed && !signal.aborted) throw new Error('The web app stopped with the error above.');
  });

  let isStarting = true;
  while (isStarting && !(await isListening(port))) {
    isStarting = await Promise.race([delay(200, true), stopped.then(() => false)]);
  }
  return { url: `http://localhost:${port}`, stopped };
}
