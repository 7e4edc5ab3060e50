import type { ErrorCode } from '@lailo/contract';

/** A refusal whose code and message are meant for the caller. */
export class RelayError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
