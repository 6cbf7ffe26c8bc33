// Imports CSV in this process, and reads the books back through the API.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { importBatch } from '../../commands/importBatch';
import { Fault } from '../../Fault';
import { startApi } from './inProcess';
import { storeFile, user } from './stores';

// Jest itself may be on a terminal, where an import would stop to ask.
jest.mock('../../terminal', () => ({ onTerminal: () => false }));

export const csv = (...rows) => rows.map((row) => `${row}\n`).join('');

/** Call it once in a test file. Each call of its result gives an empty store of its own. */
export function csvShops() {
  let api;
  let lastTin = 1000;
  beforeAll(async () => (api = await startApi()));
  afterAll(() => api.close());

  return function newShop(settings = {}) {
    const tin = `${++lastTin}`;
    const folder = join(api.folder, tin);
    mkdirSync(folder);
    const load = (rest) => api.load(storeFile({ tin, ...settings }, rest));
    load({});
    let token;

    /** `files` is each name's content, or one file's. Gives what was printed, or the fault. */
    async function attempt(files, options = {}) {
      const named = files.constructor === Object ? files : { 'sales.csv': files };
      const paths = Object.entries(named).map(([name, content]) => {
        writeFileSync(join(folder, name), content);
        return join(folder, name);
      });
      const printed = [];
      const spies = ['log', 'error'].map((stream) =>
        jest.spyOn(console, stream).mockImplementation((line) => printed.push(line)),
      );
      const short = (text) => text.replaceAll(join(folder, '/'), '');
      try {
        await importBatch(api.db, paths, { store: tin, ...options }, { isLast: true });
        return { report: short(printed.join('\n')) };
      } catch (error) {
        if (!(error instanceof Fault)) throw error;
        return { fault: short(error.message) };
      } finally {
        spies.forEach((spy) => spy.mockRestore());
      }
    }

    async function signedIn() {
      if (!token) load({ users: [user('owner')] });
      return (token ??= await api.tokenOf('owner', tin));
    }
    const get = async (path, query) => (await api.get(await signedIn(), path, query)).body;
    const list = async (path) => api.wholeList(await signedIn(), path, { limit: 100 });
    const invoice = (number) => get(`/invoices/${encodeURIComponent(number)}`);
    const details = async (path) =>
      Promise.all((await list(path)).map(({ id }) => get(`${path}/${encodeURIComponent(id)}`)));

    return {
      load,
      get,
      list,
      invoice,
      attempt,
      async imports(files, options) {
        const { report, fault } = await attempt(files, options);
        expect(fault).toBeUndefined();
        return report;
      },
      async refuses(files, options) {
        const changes = () => api.db.prepare('select revision from stores where tin = ?').pluck().get(tin);
        const before = changes();
        const { report, fault } = await attempt(files, options);
        expect([report, changes()]).toEqual([undefined, before]);
        return fault;
      },
      /** Every reply about the records of 2026. */
      books: async () => ({
        summary: await get('/summary', { from: '2026-01-01', to: '2026-12-31' }),
        invoices: await details('/invoices'),
        payments: await list('/payments'),
        expenses: await details('/expenses'),
      }),
    };
  };
}
