import { promisify } from 'node:util';
import { brotliDecompress, gunzip } from 'node:zlib';
import { Agent, request } from 'undici';
import { TdxError } from './errors.ts';

/** TDX refuses an address that opens more than 60. */
const MAX_CONNECTIONS = 40;

const DECODERS = new Map([
  ['br', promisify<Uint8Array, Buffer>(brotliDecompress)],
  ['gzip', promisify<Uint8Array, Buffer>(gunzip)],
]);

/** An answer as it travelled. TDX bills compressed bytes, which `fetch` would hide. */
export interface WireAnswer {
  status: number;
  headers: Record<string, string | string[] | undefined>;
  bytes: Uint8Array;
}

export class Wire {
  private readonly agent = new Agent({ connections: MAX_CONNECTIONS });

  constructor(private readonly timeout: number) {}

  /** A POST if it has a `body`. */
  async send(url: string, headers: WireAnswer['headers'], body?: string): Promise<WireAnswer> {
    const signal = AbortSignal.timeout(this.timeout);
    try {
      const answer = await request(url, {
        dispatcher: this.agent,
        method: body ? 'POST' : 'GET',
        headers: { 'accept-encoding': [...DECODERS.keys()].join(), ...headers },
        body: body ?? null,
        signal,
      });
      const bytes = await answer.body.bytes();
      return { status: answer.statusCode, headers: answer.headers, bytes };
    } catch (cause) {
      const what = signal.aborted ? 'took too long to answer' : 'could not be reached';
      throw new TdxError('unavailable', `TDX at ${new URL(url).host} ${what}.`, { cause });
    }
  }

  close(): Promise<void> {
    return this.agent.destroy();
  }
}

export async function jsonOf({ headers, bytes }: WireAnswer): Promise<unknown> {
  const decode = DECODERS.get(String(headers['content-encoding']));
  try {
    return JSON.parse(new TextDecoder().decode(decode ? await decode(bytes) : bytes));
  } catch (cause) {
    throw new TdxError('malformed', 'TDX answered with something other than JSON.', { cause });
  }
}
