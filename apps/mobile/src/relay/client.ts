import { errorSchema } from '@lailo/contract';
import { SECOND } from '@lailo/transit';
import type { z } from 'zod';

const TIMEOUT = 8 * SECOND;

/** The relay answered, and said no. Any other error means that it wasn't reached. */
export class RelayRefusal extends Error {
  readonly code: string;

  constructor({ code, message }: z.output<typeof errorSchema>) {
    super(message);
    this.code = code;
  }
}

export interface RelayRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  /** Only for reminder and countdown calls. */
  secret?: string;
  signal?: AbortSignal | undefined;
}

export interface RelayClient {
  url: string;
  /** An empty answer is read as undefined. */
  call<Answer>(path: string, schema: z.ZodType<Answer>, request?: RelayRequest): Promise<Answer>;
}

interface RelayClientOptions {
  url: string;
  fetch: typeof fetch;
  onResponse?(headers: Headers, elapsed: number): void;
}

function queryString(query: RelayRequest['query'] = {}): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const params = new URLSearchParams(given.map(([name, value]) => [name, String(value)]));
  return given.length > 0 ? `?${params}` : '';
}

export function createRelayClient({ url, fetch, onResponse }: RelayClientOptions): RelayClient {
  const base = url.replace(/\/+$/, '');
  return {
    url: base,
    async call(path, schema, { method = 'GET', query, body, secret, signal } = {}) {
      const sentAt = Date.now();
      const controller = new AbortController();
      const abort = (): void => controller.abort();
      const timer = setTimeout(abort, TIMEOUT);
      signal?.addEventListener('abort', abort);
      try {
        const response = await fetch(base + path + queryString(query), {
          method,
          signal: controller.signal,
          credentials: 'omit',
          headers: {
            ...(secret !== undefined && { authorization: `Bearer ${secret}` }),
            ...(body !== undefined && { 'content-type': 'application/json' }),
          },
          body: body === undefined ? null : JSON.stringify(body),
        });
        onResponse?.(response.headers, Date.now() - sentAt);
        const text = await response.text();
        const answer: unknown = text === '' ? undefined : JSON.parse(text);
        if (!response.ok) throw new RelayRefusal(errorSchema.parse(answer));
        return schema.parse(answer);
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
      }
    },
  };
}
