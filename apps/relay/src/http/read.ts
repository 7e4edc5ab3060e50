import { hash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

const COMPRESSORS = {
  // Higher qualities take many times longer for a few bytes less.
  br: (json: Buffer) =>
    brotliCompressSync(json, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: 5,
        [constants.BROTLI_PARAM_SIZE_HINT]: json.length,
      },
    }),
  gzip: (json: Buffer) => gzipSync(json),
};
type Encoding = keyof typeof COMPRESSORS;
const ENCODINGS = Object.keys(COMPRESSORS) as Encoding[];

const SMALLEST_COMPRESSED_BYTES = 200;

/** A cacheable answer. Keep it and send it again: it is serialised and compressed only once. */
export class Read {
  private readonly json: Buffer;
  private readonly compressed: Partial<Record<Encoding, Buffer>> = {};
  private readonly tag: string;
  private readonly headers: Record<string, string>;

  constructor(value: unknown, maxAgeSeconds: number) {
    this.json = Buffer.from(JSON.stringify(value));
    this.tag = `"${hash('sha1', this.json, 'base64url').slice(0, 16)}"`;
    this.headers = {
      // Weak, as one tag stands for every encoding.
      etag: `W/${this.tag}`,
      'cache-control': `public, max-age=${maxAgeSeconds}`,
      vary: 'accept-encoding',
    };
  }

  get size(): number {
    return this.json.length;
  }

  send(reply: FastifyReply): void {
    const { 'if-none-match': held, 'accept-encoding': accepted = '' } = reply.request.headers;
    reply.headers(this.headers);
    if (held?.includes(this.tag)) return void reply.status(304).send();

    reply.type('application/json; charset=utf-8');
    const encoding = this.size >= SMALLEST_COMPRESSED_BYTES && negotiate(accepted, ENCODINGS);
    if (!encoding) return void reply.send(this.json);
    // A copy, since zlib's own result pins a buffer of 16 kB.
    this.compressed[encoding] ??= Buffer.from(COMPRESSORS[encoding](this.json));
    reply.header('content-encoding', encoding).send(this.compressed[encoding]);
  }
}
