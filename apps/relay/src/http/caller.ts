import { hash, randomBytes } from 'node:crypto';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { Payer } from '../tdx/ration.ts';

/** Stands for an address. There are too few for one to be traced back, and enough to rarely clash. */
export type CallerId = number;

const SALT = randomBytes(16).toString('hex');

/** An IPv6 subscriber has a whole /64 to pick addresses from. A closed socket has no address. */
export function networkOf(address = ''): string {
  if (address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array.from({ length: 8 - head.length - tail.length }, () => '0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

function callerOf(context: ExecutionContext): CallerId {
  const network = networkOf(context.switchToHttp().getRequest<FastifyRequest>().ip);
  return hash('sha256', SALT + network, 'buffer').readUInt16BE();
}

export const Caller = createParamDecorator((_: unknown, context) => callerOf(context));

/** The caller, as the one who pays for what a read needs from TDX. */
export const Rider = createParamDecorator((_: unknown, context): Payer => ({
  purpose: 'riders',
  caller: callerOf(context),
}));
