// Writes the API's description and the store file's schema into docs/. With --check, fails if they are out of date.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { version } from '../package.json';
import { createApi } from '../server/http/api';
import { storeFileSchema } from '../server/storeFile/schema';

async function describeApi(): Promise<object> {
  const folder = mkdtempSync(join(tmpdir(), 'store-companion-schemas-'));
  const app = createApi(join(folder, 'empty.db'), {
    beforeRoutes: (api) =>
      api.register(swagger, {
        transform: jsonSchemaTransform,
        openapi: {
          openapi: '3.1.0',
          info: { title: 'Store Companion API', version },
          components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
        },
      }),
  });
  await app.ready();
  const description = app.swagger();
  await app.close();
  rmSync(folder, { recursive: true });
  return description;
}

async function writeSchemas(): Promise<void> {
  const schemas = {
    'docs/openapi.json': await describeApi(),
    'docs/store-file.schema.json': z.toJSONSchema(storeFileSchema, { io: 'input' }),
  };
  for (const [path, schema] of Object.entries(schemas)) {
    const text = `${JSON.stringify(schema, null, 2)}\n`;
    if (!process.argv.includes('--check')) writeFileSync(path, text);
    else if (readFileSync(path, 'utf8') !== text)
      throw new Error(`${path} is out of date. Run: npm run schemas`);
  }
}

void writeSchemas();
