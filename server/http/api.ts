import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { Gate } from '../auth/Gate';
import { openRecords, openTokens } from '../database/open';
import { Refusal } from '../Refusal';
import { addAuthRoutes } from './authRoutes';
import { addDataRoutes } from './dataRoutes';
import { sendError } from './sendError';

interface ApiOptions {
  now?: () => number;
  /** For a plugin that must see each route as it is added. */
  beforeRoutes?: (app: FastifyInstance) => void;
}

/** The HTTP API on a database. */
export function createApi(
  databasePath: string,
  { now = Date.now, beforeRoutes }: ApiOptions = {},
): FastifyInstance {
  const records = openRecords(databasePath);
  const tokens = openTokens(databasePath);
  const gate = new Gate(records, tokens, now);

  const app = Fastify({
    trustProxy: 'loopback',
    bodyLimit: 8192,
    requestTimeout: 15_000,
    routerOptions: { maxParamLength: 2400 },
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Each reply passes through its schema, so a field that is not declared there cannot leave the server.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (reply) => JSON.stringify(compiled.parse(reply));
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new Refusal('not_found', 'No such route.'), request, reply),
  );
  app.addHook('onClose', () => {
    records.close();
    tokens.close();
  });

  app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Upgrading would break the demo over plain HTTP on a home network.
        upgradeInsecureRequests: null,
      },
    },
    // HTTPS, and so HSTS, belong to the proxy in front.
    strictTransportSecurity: false,
  });

  beforeRoutes?.(app);
  app.register(async (api) => {
    api.addHook('onRequest', (_request, reply, done) => {
      reply.header('cache-control', 'no-store');
      done();
    });
    const health = { summary: 'Whether the server is up', response: { 200: z.object({ ok: z.boolean() }) } };
    api.get('/health', { schema: health }, () => ({ ok: true }));
    addAuthRoutes(api, gate);
    addDataRoutes(api, records, gate);
  });
  return app;
}
