import { MINUTE } from '@lailo/transit';
import pRetry, { AbortError } from 'p-retry';

/** One file of a snapshot. */
export interface Download {
  file: string;
  /** Its checked, uncompressed content, or null when the source has nothing. */
  get(): Promise<string | Buffer | null>;
}

export function getFromWeb(url: string): Promise<Response> {
  const attempt = async (): Promise<Response> => {
    const response = await fetch(url, { signal: AbortSignal.timeout(2 * MINUTE) });
    if (response.ok) return response;
    const error = new Error(`${url} answered ${response.status}.`);
    throw response.status < 500 ? new AbortError(error) : error;
  };
  return pRetry(attempt, { retries: 2 });
}
