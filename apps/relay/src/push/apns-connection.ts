import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { MINUTE, SECOND } from '@lailo/transit';

const TIMEOUT = 10 * SECOND;
/** Often enough that a NAT gateway doesn't forget an idle connection. */
const PING_INTERVAL = 4 * MINUTE;

export interface ApnsAnswer {
  status: number;
  reason?: string;
}

/** One long-lived HTTP/2 connection, made again whenever it has gone. */
export class ApnsConnection {
  private session: ClientHttp2Session | undefined;

  constructor(private readonly url: string) {}

  async post(headers: OutgoingHttpHeaders, body: string): Promise<ApnsAnswer> {
    const session = this.open();
    const signal = AbortSignal.timeout(TIMEOUT);
    try {
      const stream = session.request({ ':method': 'POST', ...headers }, { signal }).end(body);
      let status: number | undefined;
      const answer = await text(
        stream.on('response', (response) => (status = response[':status'])),
      );
      if (!status) throw new Error('APNs closed the stream without answering.');
      return { status, reason: answer && JSON.parse(answer).reason };
    } catch (error) {
      // A connection that has gone silent would swallow every later push too.
      if (signal.aborted) session.destroy();
      throw error;
    }
  }

  close(): void {
    this.session?.close();
  }

  private open(): ClientHttp2Session {
    if (this.session && !this.session.closed && !this.session.destroyed) return this.session;
    // APNs allows one stream until it has seen a valid token.
    const session = connect(this.url, { peerMaxConcurrentStreams: 1 });
    const pings = setInterval(() => {
      if (!session.destroyed) session.ping(() => undefined);
    }, PING_INTERVAL).unref();
    // Each open stream reports the error too.
    session.on('error', () => undefined).on('close', () => clearInterval(pings));
    return (this.session = session);
  }
}
