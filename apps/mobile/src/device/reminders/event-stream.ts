import { HEARTBEAT_INTERVAL, relayEventSchema, type RelayEvent } from '@lailo/contract/reminders';
import { SECOND } from '@lailo/transit';
import type { PushListener } from '../../ports/push.ts';

const LONGEST_SILENCE = HEARTBEAT_INTERVAL + 10 * SECOND;
const LONGEST_PAUSE = 15 * SECOND;

export interface StreamHandlers {
  onMessage(data: string): void;
  onError(): void;
}

/** An event that this release doesn't know gives undefined. */
function readEvent(data: string): RelayEvent | undefined {
  try {
    return relayEventSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

/**
 * Keeps a stream open until the returned function is called. In a tunnel a connection dies without
 * an error, which no SSE library notices, so silence counts as one.
 */
export function holdStream(
  connect: (handlers: StreamHandlers) => Promise<() => void>,
  { onEvent, onLost }: PushListener,
): () => void {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hangUp: () => void;

  function after(delay: number, task: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(task, delay);
  }

  function dial(): void {
    let current = true;
    const onError = (): void => {
      if (!current) return;
      hangUp();
      after(Math.min(SECOND * 2 ** failures++, LONGEST_PAUSE), dial);
      onLost();
    };
    const onMessage = (data: string): void => {
      if (!current) return;
      failures = 0;
      after(LONGEST_SILENCE, onError);
      const event = readEvent(data);
      if (event) onEvent(event);
    };
    after(LONGEST_SILENCE, onError);
    const connection = connect({ onMessage, onError }).catch(onError);
    hangUp = () => {
      current = false;
      clearTimeout(timer);
      void connection.then((close) => close?.());
    };
  }

  dial();
  return () => hangUp();
}
