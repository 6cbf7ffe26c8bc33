import { copyFileSync, mkdirSync, readdirSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { installation } from './support/command';
import { dump } from './support/dump';
import { clientOf } from './support/inProcess';
import { invoice, storeFile, user } from './support/stores';

let shop;
let inbox;
beforeEach(async () => {
  shop = installation();
  inbox = join(shop.folder, 'inbox');
  mkdirSync(inbox);
  await shop.load(storeFile({}, { users: [user('owner')] }));
});
afterEach(() => shop.close());

const sale = (id, total) => storeFile({}, { invoices: [invoice(id, '2026-04-01', total)] });

function drop(name, secondsOld, content) {
  const path = join(inbox, name);
  writeFileSync(path, typeof content === 'string' ? content : JSON.stringify(content));
  const time = new Date(Date.now() - secondsOld * 1000);
  utimesSync(path, time, time);
}

const run = (env, ...options) => shop.run(['import', inbox, '--store', '1234', ...options], env);
const filesIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name !== 'done')
    .sort();
/** The files in done/, in its order, under the names that they came with. */
const done = () => filesIn(join(inbox, 'done')).map((name) => name.replace(/^.*Z-\d+-/, ''));

async function totals() {
  const api = clientOf((await shop.serve()).address);
  const invoices = await api.wholeList(await api.tokenOf(), '/invoices');
  return Object.fromEntries(invoices.map(({ id, total }) => [id, total]));
}

/** Makes the command run this script in place of its nth call of a file function. `call` makes the real one. */
function sabotage(name, nth, script) {
  const preload = join(shop.folder, 'sabotage.mjs');
  writeFileSync(
    preload,
    `import fs from 'node:fs';
    import { syncBuiltinESMExports } from 'node:module';
    const real = fs.${name};
    let calls = 0;
    fs.${name} = (...args) => {
      const call = () => real(...args);
      if (++calls !== ${nth}) return call();
      ${script}
    };
    syncBuiltinESMExports();`,
  );
  return { NODE_OPTIONS: `--import=${pathToFileURL(preload)}` };
}

test('files apply oldest first and move to a private done/, where none replaces another', async () => {
  drop('b.json', 300, sale('1', 1));
  drop('A.JSON', 200, sale('1', 2));
  drop('notes.txt', 200, 'not data');
  drop('.unfinished.json', 200, '{');
  await run({}, '--dry-run');
  expect(filesIn(inbox)).toHaveLength(4);
  await run();
  drop('b.json', 100, sale('2', 3));
  expect((await run()).code).toBe(0);
  expect(await totals()).toEqual({ 1: 2, 2: 3 });
  expect([filesIn(inbox), done()]).toEqual([
    ['.unfinished.json', 'notes.txt'],
    ['b.json', 'A.JSON', 'b.json'],
  ]);
  expect(statSync(join(inbox, 'done')).mode & 0o077).toBe(0);
});

test('a bad file stays, and holds back those after it', async () => {
  drop('1.json', 300, sale('1', 1));
  drop('2.json', 200, sale('2', 'lots'));
  drop('3.json', 100, sale('3', 3));
  expect(await run()).toMatchObject({ code: 1, stderr: expect.stringContaining('2.json') });
  expect([await totals(), filesIn(inbox)]).toEqual([{ 1: 1 }, ['2.json', '3.json']]);
});

test('a file that may be half written waits, with the rest of its CSV group', async () => {
  drop('1.json', 300, sale('1', 1));
  drop('lines.csv', 200, 'number,item,line total\n2,Tea,2\n');
  drop('sales.csv', 0, 'number,date,total,paid\n2,2026-');
  // The clock stands still, so that a slow machine cannot age the file.
  const stillClock = `--import=data:text/javascript,Date.now=()=>${Date.now()}`;
  expect(await run({ NODE_OPTIONS: stillClock })).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('next run'),
  });
  expect(filesIn(inbox)).toEqual(['lines.csv', 'sales.csv']);
});

test('runs at once apply each file once, in order', async () => {
  for (let version = 1; version <= 12; version++) drop(`${version}.json`, 100 - version, sale('1', version));
  const runs = await Promise.all([run(), run(), run()]);
  expect(runs.map(({ code }) => code)).toEqual([0, 0, 0]);
  expect(runs.flatMap(({ stdout }) => stdout.match(/^Imported/gm) ?? [])).toHaveLength(12);
  expect(await totals()).toEqual({ 1: 12 });
});

const KILL = "process.kill(process.pid, 'SIGKILL');";

test.each([
  ['before its first commit', 'createReadStream', 1, KILL],
  ['between a commit and its move', 'renameSync', 1, KILL],
  ['just after a move', 'renameSync', 1, `call(); ${KILL}`],
  ["between a CSV group's commit and its moves", 'renameSync', 2, KILL],
  ["between a CSV group's two moves", 'renameSync', 3, KILL],
])('after a run is killed %s, the next ends with the right books', async (_, name, nth, script) => {
  drop('1.json', 400, sale('1', 1));
  drop('sales.csv', 300, 'number,date,total,paid\n2,2026-04-01,2,2\n');
  drop('lines.csv', 200, 'number,item,line total\n2,Tea,2\n');
  drop('2.json', 100, sale('1', 5));
  const killed = await run(sabotage(name, nth, script));
  const next = await run();
  expect([killed.code, next.code, next.stderr]).toEqual([null, 0, '']);
  expect((killed.stdout + next.stdout).match(/^Imported/gm)).toHaveLength(3);
  expect(await totals()).toEqual({ 1: 5, 2: 2 });
  expect([filesIn(inbox), done()]).toEqual([[], ['1.json', 'sales.csv', 'lines.csv', '2.json']]);
});

test('an export that takes the name of one just applied is not moved unread', async () => {
  drop('latest.json', 400, sale('1', 1));
  await run(sabotage('renameSync', 1, KILL));
  drop('latest.json', 300, sale('2', 2));
  await run();
  expect(await totals()).toEqual({ 1: 1, 2: 2 });
});

describe('after a restore', () => {
  const backup = () => join(shop.folder, 'backup.db');
  const books = () => {
    const { users, invoices, totals } = dump(shop.database);
    return { emails: users.map((row) => /\w+@/.exec(row)[0]), invoices, totals };
  };

  test('the next run replays what the backup lacks, as it was applied, so a removed user stays out', async () => {
    const users = (...ids) => storeFile({}, { users: ids.map((id) => user(id)) });
    drop('before.json', 500, users('left'));
    await run();
    await shop.run(['user', 'remove', '1234', 'left@example.com']);
    await shop.run(['backup', backup()]);
    drop('export.json', 400, { ...users('fired'), exportedAt: '2026-04-02' });
    drop('sales.csv', 300, 'number,date,total,paid\n2,2026-04-01,2,2\n');
    drop('lines.csv', 200, 'number,item,line total\n2,Tea,2\n');
    await run();
    // It comes last, under a used name, and every time that it bears is the oldest.
    drop('export.json', 900, storeFile({}, { deleted: { users: ['fired'] }, exportedAt: '2026-04-01' }));
    await run({}, '--force');
    const lost = books();
    expect(lost.emails).toEqual(['owner@']);

    copyFileSync(backup(), shop.database);
    const replay = await run();
    expect([replay.code, replay.stdout.match(/^Imported/gm).length, books()]).toEqual([0, 3, lost]);
    expect(await run()).toMatchObject({ code: 0, stdout: '', stderr: '' });
  });

  test('a database that is gone is not rebuilt from the next file', async () => {
    drop('1.json', 300, sale('1', 1));
    await run();
    rmSync(shop.database);
    drop('2.json', 200, sale('2', 2));
    expect(await run()).toMatchObject({ code: 1, stderr: expect.stringContaining('restore a backup') });
    expect([dump(shop.database).stores, filesIn(inbox)]).toEqual([[], ['2.json']]);
  });
});

test('a file with the longest name that can be had is moved too', async () => {
  drop(`${'ع'.repeat(125)}.json`, 100, sale('1', 1));
  expect([(await run()).code, filesIn(inbox), done().length]).toEqual([0, [], 1]);
});
