import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_STATUS, type ErrorReply } from '../../domain/errors';
import { Refusal } from '../Refusal';

function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const [issue] = error.validation ?? [];
  if (issue)
    return new Refusal(
      'bad_request',
      [issue.instancePath.slice(1), issue.message].filter(Boolean).join(': '),
    );
  if (error.statusCode && error.statusCode < 500) return new Refusal('bad_request', error.message);
  // The route's pattern, not its URL: a query string can hold a customer's name.
  console.error(`${request.method} ${request.routeOptions.url} failed:`, error);
  return new Refusal('server_error', 'The server could not answer.');
}

/** Gives every failure the API's one error form. */
export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterSeconds } = refusalFor(error, request);
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(ERROR_STATUS[code]).send({ error: code, message } satisfies ErrorReply);
}
