import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASHED = /[.-][0-9a-f]{32}\.\w+$/;

export function serveBrowserBuild(app: FastifyInstance, folder: string): void {
  app.register(fastifyStatic, {
    root: folder,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        CONTENT_HASHED.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
}
