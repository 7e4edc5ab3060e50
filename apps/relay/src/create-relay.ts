import 'reflect-metadata';
import helmet from '@fastify/helmet';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.ts';
import type { RelayOptions } from './config/config.module.ts';
import { DatabaseService } from './database/database.service.ts';

const BODY_LIMIT_BYTES = 4096;

/** The whole relay on a migrated database, not yet listening. */
export async function createRelay(options: RelayOptions): Promise<NestFastifyApplication> {
  const relay = await NestFactory.create<NestFastifyApplication>(
    AppModule.with(options),
    new FastifyAdapter({ bodyLimit: BODY_LIMIT_BYTES }),
    { logger: ['warn', 'error'], abortOnError: false },
  );
  await relay.register(helmet);
  await relay.get(DatabaseService).migrate();
  return relay;
}
