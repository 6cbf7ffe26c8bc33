// Each folder in fixtures/ holds databases as a release wrote them. They are never written anew:
// every later release must open them whole.
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RECORD_MIGRATIONS } from '../database/migrations';
import { createApi } from '../http/api';
import { installation } from './support/command';
import { clientOf } from './support/inProcess';
import { NOW, storeFile } from './support/stores';

const FIXTURES = join(__dirname, 'fixtures');

test('there is a fixture for every format', () => {
  expect(readdirSync(FIXTURES)).toEqual(RECORD_MIGRATIONS.map((_, index) => `format-${index + 1}`));
});

test.each(readdirSync(FIXTURES))(
  'a database in %s keeps its records, passwords and sign-ins, and takes imports',
  async (format) => {
    const shop = installation();
    cpSync(join(FIXTURES, format), shop.folder, { recursive: true });
    const { token, replies } = JSON.parse(readFileSync(join(shop.folder, 'expected.json'), 'utf8'));
    const app = createApi(shop.database, { now: () => Date.parse(NOW) });
    const api = clientOf(await app.listen({ host: '127.0.0.1', port: 0 }));
    try {
      for (const [path, reply] of Object.entries(replies))
        expect((await api.get(token, path)).body).toMatchObject(reply);
      expect((await api.signIn()).status).toBe(200);
      await shop.load(storeFile({}, { deleted: { invoices: ['1042'] } }));
      expect(
        (await api.get(token, '/summary', { from: '2026-04-01', to: '2026-04-30' })).body.totalInvoiced,
      ).toBe(350);
    } finally {
      await app.close();
      await shop.close();
    }
  },
);
