import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.ts';
import type { RelayOptions } from './config/config.module.ts';
import { DatabaseService } from './database/database.service.ts';
import { addHooks, createServer } from './http/server.ts';
import { serveDocs } from './operations/docs.ts';

/** The whole relay on a migrated database, not yet listening. */
export async function createRelay(options: RelayOptions): Promise<NestFastifyApplication> {
  const relay = await NestFactory.create<NestFastifyApplication>(
    AppModule.with(options),
    createServer(options.settings),
    { logger: ['warn', 'error'], abortOnError: false },
  );
  await addHooks(relay, options);
  serveDocs(relay);
  await relay.get(DatabaseService).migrate();
  return relay;
}
