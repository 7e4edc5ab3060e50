export type TdxFault =
  /** The keys are wrong, or the month's points are spent. */
  | 'credentials'
  /** TDX doesn't take this request: a city or date that it lacks, or bad OData. */
  | 'rejected'
  | 'throttled'
  | 'unavailable'
  | 'malformed';

export class TdxError extends Error {
  override readonly name = 'TdxError';

  constructor(
    readonly fault: TdxFault,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  /** Whether asking again soon can help. */
  get passing(): boolean {
    return this.fault !== 'credentials' && this.fault !== 'rejected';
  }
}

/** Too many connections, too many requests a second, and the plan's own rate. */
const THROTTLED = [416, 423, 429];

export function faultOfStatus(status: number): TdxFault {
  if (THROTTLED.includes(status)) return 'throttled';
  if (status === 401 || status === 403) return 'credentials';
  return status >= 400 && status < 500 ? 'rejected' : 'unavailable';
}
