import type { FastifyRequest } from 'fastify';

/** How the API description marks a route that takes a token. */
export const BEARER_SECURITY = [{ bearer: [] }];

/** The request's token, or the empty string, which no sign-in holds. */
export function bearerOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
