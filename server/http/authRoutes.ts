import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { errorReplySchema } from '../../domain/errors';
import { credentialsSchema, sessionSchema } from '../../domain/session';
import type { Gate } from '../auth/Gate';
import { BEARER_SECURITY, bearerOf } from './bearer';

/** Some clients label every POST as JSON, and Fastify would then refuse its empty body. */
async function preParsing({ headers }: FastifyRequest): Promise<void> {
  if (!Number(headers['content-length'])) delete headers['content-type'];
}

export function addAuthRoutes(app: FastifyInstance, gate: Gate): void {
  const typed = app.withTypeProvider<ZodTypeProvider>();
  const response = { 200: sessionSchema, default: errorReplySchema };

  typed.post(
    '/auth/login',
    { schema: { summary: 'Sign in', body: credentialsSchema, response } },
    (request) => gate.signIn(request.body, request.ip),
  );

  typed.post(
    '/auth/refresh',
    {
      preParsing,
      schema: { summary: 'Exchange the token for a new session', security: BEARER_SECURITY, response },
    },
    (request) => gate.refresh(bearerOf(request)),
  );

  app.post(
    '/auth/logout',
    {
      preParsing,
      schema: {
        summary: 'End every token of this sign-in',
        security: BEARER_SECURITY,
        response: { 204: z.null(), default: errorReplySchema },
      },
    },
    (request, reply) => {
      gate.logOut(bearerOf(request));
      reply.code(204).send();
    },
  );
}
