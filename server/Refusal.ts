import type { ErrorCode } from '../domain/errors';

/** A request that the API turns down, with the code that the client is given. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
