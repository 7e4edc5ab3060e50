import { randomBytes, randomUUID } from 'node:crypto';
import { relayEventSchema, type RelayEvent } from '@lailo/contract/reminders';
import { EventSource } from 'eventsource';

export interface Answer {
  status: number;
  body: Record<string, unknown>;
}

/** One install of the app as the relay sees it, for tests and benchmarks. */
export class Install {
  readonly secret = randomBytes(32).toString('hex');
  private readonly authorization = `Bearer ${this.secret}`;

  constructor(public relayUrl: string) {}

  async call(method: string, path: string, body?: object): Promise<Answer> {
    const { authorization } = this;
    const response = await fetch(this.relayUrl + path, {
      method,
      headers: { authorization, ...(body && { 'content-type': 'application/json' }) },
      body: body ? JSON.stringify(body) : null,
    });
    return { status: response.status, body: JSON.parse((await response.text()) || '{}') };
  }

  /** Over the stream, unless `wish` names another channel. */
  put(kind: 'reminders' | 'countdowns', wish: object, id: string = randomUUID()): Promise<Answer> {
    return this.call('PUT', `/${kind}/${id}`, { channel: { kind: 'stream' }, ...wish });
  }

  /** Resolves, once connected, with a way to hang up. It doesn't reconnect by itself. */
  listen(onEvent: (event: RelayEvent) => void, onDrop?: () => void): Promise<() => void> {
    const { authorization } = this;
    const source = new EventSource(`${this.relayUrl}/events`, {
      fetch: (url, init) => fetch(url, { ...init, headers: { ...init.headers, authorization } }),
    });
    source.onmessage = ({ data }) => onEvent(relayEventSchema.parse(JSON.parse(data)));
    return new Promise((resolve, reject) => {
      source.onopen = () => resolve(() => source.close());
      source.onerror = ({ message }) => {
        source.close();
        reject(new Error(message));
        onDrop?.();
      };
    });
  }
}
