import { countdownStatusSchema, reminderStatusSchema } from '@lailo/contract/reminders';
import { z } from 'zod';
import type { PushService } from '../../ports/push.ts';
import { RelayRefusal, type RelayClient } from '../../relay/client.ts';
import { holdStream, type StreamHandlers } from './event-stream.ts';
import { installSecret, type Vault } from './install-secret.ts';

/** Opens one connection with a platform's SSE library, and returns how to close it. */
export type OpenStream = (
  url: string,
  headers: Record<string, string>,
  handlers: StreamHandlers,
) => () => void;

interface RelayPushOptions {
  relay: RelayClient;
  vault: Vault;
  openStream: OpenStream;
  /** Given where the relay can push through the system. Otherwise it uses the stream. */
  register?: PushService['register'] | undefined;
}

function nullIfUnknown(error: unknown): null {
  if (error instanceof RelayRefusal && error.code === 'not_found') return null;
  throw error;
}

export function createRelayPush({
  relay,
  vault,
  openStream,
  register = async () => ({ kind: 'stream' }),
}: RelayPushOptions): PushService {
  const secret = installSecret(vault);
  const call: RelayClient['call'] = async (path, schema, request) =>
    relay.call(path, schema, { ...request, secret: await secret() });

  return {
    register,
    arm: ({ id, ...body }) =>
      call(`/reminders/${id}`, reminderStatusSchema, { method: 'PUT', body }),
    check: (id) => call(`/reminders/${id}`, reminderStatusSchema).catch(nullIfUnknown),
    cancel: (id) => call(`/reminders/${id}`, z.void(), { method: 'DELETE' }),
    startCountdown: ({ id, ...body }) =>
      call(`/countdowns/${id}`, countdownStatusSchema, { method: 'PUT', body }),
    checkCountdown: (id) => call(`/countdowns/${id}`, countdownStatusSchema).catch(nullIfUnknown),
    stopCountdown: (id) => call(`/countdowns/${id}`, z.void(), { method: 'DELETE' }),
    listen: (listener) =>
      holdStream(
        async (handlers) =>
          openStream(
            `${relay.url}/events`,
            { authorization: `Bearer ${await secret()}` },
            handlers,
          ),
        listener,
      ),
  };
}
