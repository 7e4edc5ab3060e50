import { SECOND, type Clock, type Instant } from '@lailo/transit';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { CLOCK } from '../config/config.module.ts';
import { Read } from '../http/read.ts';
import { LeadershipService } from '../leadership/leadership.service.ts';
import type { Fetched } from '../tdx/slot.ts';
import { FRESH_FOR } from './region-feed.ts';

const MAX_AGE_SECONDS = 5;
const KEPT_BYTES = 24e6;

interface RecentRead {
  read: Read;
  from: Instant;
  until: Instant;
}

/** Live answers by URL, ready to send for as long as the rows behind them are fresh. */
@Injectable()
export class RecentReads implements OnModuleInit {
  private readonly reads = new LRUCache<string, RecentRead>({
    max: 5000,
    maxSize: KEPT_BYTES,
    sizeCalculation: ({ read }, url) => read.size + url.length,
  });

  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly leadership: LeadershipService,
    private readonly host: HttpAdapterHost,
  ) {}

  /** A URL that was answered a moment ago needs no validating, so it skips the controller. */
  onModuleInit(): void {
    const server = this.host.httpAdapter.getInstance<FastifyInstance>();
    server.addHook('preValidation', (request, reply, next) => {
      const read = request.method === 'GET' && this.leadership.isActive && this.find(request.url);
      if (read) read.send(reply);
      else next();
    });
  }

  async answer(reply: FastifyReply, lookUp: () => Promise<Fetched<unknown>>): Promise<void> {
    this.leadership.assertActive();
    const { url } = reply.request;
    const fetched = await lookUp();
    // Of those who waited together, the first has made the answer for the rest.
    (this.find(url) ?? this.keep(url, fetched)).send(reply);
  }

  private find(url: string): Read | undefined {
    const recent = this.reads.get(url);
    const now = this.clock.now();
    return recent && recent.from <= now && now < recent.until ? recent.read : undefined;
  }

  private keep(url: string, { value, fetchedAt }: Fetched<unknown>): Read {
    const read = new Read(value, MAX_AGE_SECONDS);
    const now = this.clock.now();
    // Even an old value is kept for a moment, so that an outage doesn't add to the relay's work.
    const until = Math.max(fetchedAt + FRESH_FOR, now + SECOND);
    this.reads.set(url, { read, from: Math.max(now, fetchedAt), until });
    return read;
  }
}
