import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Feed, FeedAnswer, FeedContext, FeedRequest } from '../feed.ts';
import type { Account } from './account.ts';
import { applyQuery, querySchema } from './query.ts';
import { refusalOf } from './refusals.ts';
import { Revisions } from './revisions.ts';

export const DATA_PATH = '/api/basic';

interface DataApiOptions extends FeedContext {
  account: Account;
  feeds: Feed[];
}
type Source = (request: FeedRequest) => FeedAnswer;

const compress = promisify(gzip);

function bodyOf(source: Source, request: FastifyRequest, account: Account): string | undefined {
  const query = querySchema.parse(request.query);
  const answer = source({
    params: request.params as FeedRequest['params'],
    wanted(field) {
      const values = query.$filter?.valuesOf(field);
      return values && new Set(values);
    },
  });
  if (!answer) return undefined;
  const outage = account.outage?.kind;
  const body = JSON.stringify(
    applyQuery(answer, outage === 'empty' ? { ...query, $top: 0 } : query),
  );
  return outage === 'malformed' ? body.slice(0, body.length / 2) : body;
}

export async function dataApi(server: FastifyInstance, options: DataApiOptions): Promise<void> {
  const { account, clock, feeds, snapshot } = options;
  const revisions = new Revisions(clock);

  server.addHook('onRequest', async (request, reply) => {
    if (account.outage?.kind === 'slow') await delay(account.outage.delayMs, null, { ref: false });
    const refusal = refusalOf(account, request.headers.authorization);
    if (refusal) return reply.code(refusal.status).send(refusal.body);
  });

  server.addHook<string | Buffer | undefined>('onSend', async (request, reply, payload) => {
    reply.header('date', new Date(clock.now()).toUTCString());
    account.record({
      url: request.url.slice(DATA_PATH.length),
      status: reply.statusCode,
      bytes: Buffer.byteLength(payload ?? ''),
    });
  });

  function serve(path: string, source: Source): void {
    server.get(path, async (request, reply) => {
      const body = bodyOf(source, request, account);
      if (body === undefined) return reply.code(404).send({ Message: 'Resource not found' });

      const lastModified = revisions.lastModified(request.url, body);
      reply.header('last-modified', lastModified);
      if (request.headers['if-modified-since'] === lastModified) return reply.code(304).send();

      reply.type('application/json; charset=utf-8');
      if (!request.headers['accept-encoding']?.includes('gzip')) return body;
      // Compressed whole rather than streamed, because TDX bills by the compressed size.
      return reply.header('content-encoding', 'gzip').send(await compress(body));
    });
  }

  for (const feed of feeds) {
    for (const [path, source] of Object.entries(feed.paths)) serve(path, source);
  }
  serve('/*', ({ params }) => snapshot.read(`/${params['*']}`));
}
