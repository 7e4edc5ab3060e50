import { hash } from 'node:crypto';
import { reminderParamsSchema, secretSchema } from '@lailo/contract/reminders';
import type { WatchKind } from '@lailo/transit/reminders';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { createZodDto } from 'nestjs-zod';
import { RelayError } from '../../http/relay-error.ts';
import type { Handle } from '../watch.ts';

export class IdParams extends createZodDto(reminderParamsSchema) {}

/** The calling install: a hash of its secret, which is too long to need salt or stretching. */
export const Owner = createParamDecorator((_: unknown, context: ExecutionContext): string => {
  const { authorization = '' } = context.switchToHttp().getRequest<FastifyRequest>().headers;
  const secret = secretSchema.safeParse(/^bearer +(\S+)$/.exec(authorization.toLowerCase())?.[1]);
  if (secret.success) return hash('sha256', secret.data, 'base64url');
  throw new RelayError('unauthorized', 'Send Authorization: Bearer and 32 random bytes in hex.');
});

export function handleOf(owner: string, kind: WatchKind, { id }: IdParams): Handle {
  const key = hash('sha256', `${owner} ${kind} ${id.toLowerCase()}`, 'base64url');
  return { key, owner, kind, id };
}
