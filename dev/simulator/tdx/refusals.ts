import type { Account } from './account.ts';

interface Refusal {
  status: number;
  body: string | object;
}

/** Why TDX's gateway would turn a data call away, if it would. */
export function refusalOf(account: Account, authorization?: string): Refusal | undefined {
  const outage = account.outage?.kind;
  if (!authorization) return { status: 401, body: 'no Authorization header found' };
  if (outage === 'unauthorized' || outage === 'outOfPoints' || !account.accepts(authorization)) {
    return { status: 401, body: 'invalid token' };
  }
  if (outage === 'rateLimited' || !account.admitCall()) {
    return { status: 429, body: { message: 'API rate limit exceeded' } };
  }
  if (outage === 'serverError') return { status: 500, body: { Message: 'An error has occurred.' } };
  return undefined;
}
