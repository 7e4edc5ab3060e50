import { ERROR_STATUS, type ErrorCode } from '@lailo/contract';
import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ZodValidationException } from 'nestjs-zod';
import type { ZodError } from 'zod';
import { isDatabaseOutage } from '../database/outage.ts';
import { RelayError } from './relay-error.ts';

const CODE_OF_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
  429: 'rate_limited',
};

function toRefusal(error: Error & { statusCode?: number }): RelayError | undefined {
  if (error instanceof RelayError) return error;
  if (error instanceof ZodValidationException) {
    const [issue] = (error.getZodError() as ZodError).issues;
    const cause = [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
    return new RelayError('invalid_request', cause);
  }
  if (isDatabaseOutage(error))
    return new RelayError('unavailable', 'The database is out of reach.');
  const status = error instanceof HttpException ? error.getStatus() : error.statusCode;
  if (status === undefined || status >= 500) return undefined;
  return new RelayError(CODE_OF_STATUS[status] ?? 'invalid_request', error.message);
}

export function refuse(reply: FastifyReply, { code, message }: RelayError): void {
  reply.status(ERROR_STATUS[code]).header('cache-control', 'no-store').send({ code, message });
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: Error, host: ArgumentsHost): void {
    const refusal = toRefusal(error);
    if (!refusal) {
      // A message can quote the caller's text or token, so only the frames are logged.
      const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
      this.logger.error(error.name, frames?.join('\n'));
    }
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    refuse(reply, refusal ?? new RelayError('internal', 'Something went wrong.'));
  }
}
