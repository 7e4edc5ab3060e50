import { MINUTE, SECOND } from '@lailo/transit';
import pRetry, { AbortError } from 'p-retry';
import { TdxError, faultOfStatus } from './errors.ts';
import { TDX_BASE_URL, urlOf, type TdxRequest } from './request.ts';
import { RowReader, type TdxQuery } from './rows.ts';
import { TokenSource, type TdxCredentials } from './token.ts';
import { Turnstile } from './turnstile.ts';
import { Wire, jsonOf, readPiecesOf, type WireAnswer } from './wire.ts';

export interface TdxClientOptions extends TdxCredentials {
  baseUrl?: string | undefined;
  callsPerMinute: number;
  /** Milliseconds for one whole answer. */
  timeout?: number;
  /** Milliseconds that a call may wait for its turn. */
  patience?: number;
  /** Further tries after a passing fault. The first waits `retryDelay`, and each doubles it. */
  retries?: number;
  retryDelay?: number;
  /** Answers by URL. With it, TDX is asked only for what has changed. */
  answers?: {
    get(url: string): WireAnswer | undefined;
    set(url: string, answer: WireAnswer): unknown;
  };
}

export interface CallOptions {
  /** Higher ones go first. */
  priority?: number;
  /** Hears of each answer. Those of status 200 cost points. */
  onAnswer?: (answer: WireAnswer) => void;
}

type Read<Body> = (answer: WireAnswer) => Promise<Body>;

/** Every failure is a `TdxError`. */
export class TdxClient {
  private readonly wire: Wire;
  private readonly tokens: TokenSource;
  private readonly turnstile: Turnstile;
  private throttledInARow = 0;

  constructor(private readonly options: TdxClientOptions) {
    this.wire = new Wire(options.timeout ?? 2 * MINUTE);
    this.tokens = new TokenSource(this.wire, options);
    this.turnstile = new Turnstile(MINUTE / options.callsPerMinute);
  }

  async rows<Row>(query: TdxQuery<Row>, call: CallOptions = {}): Promise<Row[]> {
    const read: Read<RowReader<Row>> = async (answer) => {
      const reader = new RowReader(query);
      await readPiecesOf(answer, (piece) => reader.add(piece));
      return reader;
    };
    return (await this.fetch(query, call, read)).finish();
  }

  /** The answer as TDX gave it, envelope and all. */
  json(request: TdxRequest): Promise<unknown> {
    return this.fetch(request, {}, jsonOf);
  }

  /** Fails the calls under way. */
  close(): Promise<void> {
    this.turnstile.close();
    return this.wire.close();
  }

  private fetch<Body>(request: TdxRequest, call: CallOptions, read: Read<Body>): Promise<Body> {
    const { retries = 4, retryDelay = SECOND } = this.options;
    const attempt = (): Promise<Body> =>
      this.download(request, call, read).catch((error: TdxError) => {
        throw error.passing ? error : new AbortError(error);
      });
    return pRetry(attempt, { retries, minTimeout: retryDelay });
  }

  private async download<Body>(
    request: TdxRequest,
    call: CallOptions,
    read: Read<Body>,
  ): Promise<Body> {
    const { baseUrl = TDX_BASE_URL, answers } = this.options;
    const url = urlOf(baseUrl, request);
    const known = answers?.get(url);
    let answer = await this.send(url, call, known);
    // The refused token is discarded by now, so this goes with a new one.
    if (answer.status === 401) answer = await this.send(url, call, known);

    const { status } = answer;
    if (status === 304 && known) return read(known);
    if (status !== 200) {
      throw new TdxError(faultOfStatus(status), `TDX answered ${status} for ${request.path}.`);
    }
    const body = await read(answer);
    if (answer.headers['last-modified']) answers?.set(url, answer);
    return body;
  }

  private async send(url: string, call: CallOptions, known?: WireAnswer): Promise<WireAnswer> {
    const token = await this.tokens.get();
    if (!(await this.turnstile.pass(call.priority ?? 0, this.options.patience ?? Infinity))) {
      throw new TdxError('throttled', "More calls are waiting than the TDX plan's rate allows.");
    }
    const answer = await this.wire.send(url, {
      authorization: `Bearer ${token}`,
      'if-modified-since': known?.headers['last-modified'],
    });
    call.onAnswer?.(answer);
    if (answer.status === 401) this.tokens.discard(token);
    if (faultOfStatus(answer.status) === 'throttled') this.backOff(answer);
    else this.throttledInARow = 0;
    return answer;
  }

  /** The limit is the key's, so every call waits and not only the refused one. */
  private backOff({ headers }: WireAnswer): void {
    const asked = Number(headers['retry-after']) * SECOND;
    const doubling = (this.options.retryDelay ?? SECOND) * 2 ** this.throttledInARow++;
    this.turnstile.holdFor(Math.min(asked || doubling, MINUTE));
  }
}
