import { openRecords } from '../../database/open';
import { createApi } from '../../http/api';
import { importDelivery } from '../../importing/importDelivery';
import { readStoreFile } from '../../storeFile/readStoreFile';
import { installation } from './command';
import { NOW, PASSWORD } from './stores';

/** The real API on a scratch database, in this process, with a clock that the test moves. */
export async function startApi(...stores) {
  const scratch = installation();
  const clock = { now: Date.parse(NOW) };
  const app = createApi(scratch.database, { now: () => clock.now });
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  const db = openRecords(scratch.database);
  const load = (file, settings) =>
    importDelivery(db, readStoreFile(file, clock.now), { now: () => clock.now, ...settings });
  for (const file of stores) load(file);

  return {
    ...clientOf(address),
    address,
    clock,
    db,
    load,
    folder: scratch.folder,
    async close() {
      db.close();
      app.server.closeAllConnections();
      await app.close();
      await scratch.close();
    },
  };
}

export function clientOf(address) {
  async function call(method, path, { token, body, headers } = {}) {
    const response = await fetch(address + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, text, body: text && JSON.parse(text) };
  }

  const signIn = (who = 'owner', { tin = '1234', password = PASSWORD, from } = {}) =>
    call('POST', '/auth/login', {
      body: { tin, email: `${who}@example.com`, password },
      headers: from && { 'x-forwarded-for': from },
    });
  const get = (token, path, query) =>
    call('GET', query ? `${path}?${new URLSearchParams(query)}` : path, { token });

  async function wholeList(token, path, query = {}, betweenPages = () => {}) {
    const items = [];
    let cursor;
    do {
      const { body } = await get(token, path, { ...query, ...(cursor && { cursor }) });
      items.push(...body.items);
      cursor = body.nextCursor;
      betweenPages();
    } while (cursor);
    return items;
  }

  return {
    call,
    signIn,
    get,
    wholeList,
    tokenOf: async (who, tin) => (await signIn(who, { tin })).body.idToken,
    refresh: (token) => call('POST', '/auth/refresh', { token }),
  };
}
