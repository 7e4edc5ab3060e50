import { PassThrough, type Transform } from 'node:stream';
import { json } from 'node:stream/consumers';
import { createBrotliDecompress, createGunzip } from 'node:zlib';
import { Agent, request } from 'undici';
import { TdxError } from './errors.ts';
import { readJsonPieces } from './json-pieces.ts';

/** TDX refuses an address that opens more than 60. */
const MAX_CONNECTIONS = 40;

/** Bytes of text to a turn of the event loop: a millisecond or two of reading. */
const CHUNKING = { chunkSize: 64 * 1024 };

const DECODERS = new Map<string, () => Transform>([
  ['br', () => createBrotliDecompress(CHUNKING)],
  ['gzip', () => createGunzip(CHUNKING)],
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

function bodyOf({ headers, bytes }: WireAnswer): Transform {
  const body = DECODERS.get(String(headers['content-encoding']))?.() ?? new PassThrough();
  return body.end(bytes);
}

function notJson(cause: unknown): never {
  throw new TdxError('malformed', 'TDX answered with something other than JSON.', { cause });
}

export function jsonOf(answer: WireAnswer): Promise<unknown> {
  return json(bodyOf(answer)).catch(notJson);
}

/** As `jsonOf`, but a long list comes as several short ones. */
export function readPiecesOf(answer: WireAnswer, onPiece: (piece: unknown) => void): Promise<void> {
  return readJsonPieces(bodyOf(answer), onPiece).catch(notJson);
}
