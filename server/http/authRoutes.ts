import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { errorReplySchema } from '../../domain/errors';
import { credentialsSchema, sessionSchema } from '../../domain/session';
import type { Gate } from '../auth/Gate';
import { BEARER_SECURITY, bearerOf } from './bearer';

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
    { schema: { summary: 'Exchange the token for a new session', security: BEARER_SECURITY, response } },
    (request) => gate.refresh(bearerOf(request)),
  );

  app.post(
    '/auth/logout',
    {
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
