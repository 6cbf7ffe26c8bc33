import { execFileSync } from 'node:child_process';
import { existsSync, statSync, truncateSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { installation } from './support/command';
import { dump } from './support/dump';
import { invoice, market, storeFile } from './support/stores';

let shop;
beforeEach(() => (shop = installation()));
afterEach(() => shop.close());

async function expectRefusal(args, message) {
  const { code, stderr } = await shop.run(['import', ...args]);
  expect([code, stderr]).toEqual([1, expect.stringContaining(message)]);
  expect(stderr).not.toMatch(/\n\s+at /);
}

test('an import says what it created, and only its own account can read that', async () => {
  const { stdout } = await shop.load(`\ufeff${JSON.stringify(market)}`);
  expect(stdout).toContain(`Created the database ${shop.database}`);
  expect(stdout).toContain('Created store 1234');
  expect(statSync(shop.database).mode & 0o077).toBe(0);
});

test('a missing file, one over 64 MB and an endless pipe are refused', async () => {
  const huge = shop.write('');
  truncateSync(huge, 64 * 1024 * 1024 + 1);
  await expectRefusal([huge], 'over 64 MB');
  await expectRefusal(['/dev/zero'], 'over 64 MB');
  await expectRefusal(['absent.json'], 'no such file');
});

test('bytes that are not UTF-8 are refused until their encoding is named', async () => {
  const file = shop.write(Buffer.from(JSON.stringify(storeFile({ name: 'Café' })), 'latin1'));
  await expectRefusal([file], '--encoding');
  await shop.run(['import', file, '--encoding', 'windows-1252']);
  expect((await shop.run(['store', 'list'])).stdout).toContain('Café');
});

test('a file for another store than --store is refused', async () => {
  await expectRefusal([shop.write(storeFile()), '--store', '9999'], 'for store 1234, and --store says 9999');
});

test('files before a bad one land, and those after it do not', async () => {
  const files = [storeFile({ tin: '1111' }), '{', storeFile({ tin: '3333' })];
  await expectRefusal(files.map(shop.write), 'nor from the files after it');
  expect(dump(shop.database).stores).toEqual([expect.stringMatching(/,1111,/)]);
});

test('a dry run reports each file as the ones before it would leave the store, and keeps nothing', async () => {
  const change = { format: 1, store: { tin: '1234' }, invoices: [invoice('1042', '2026-04-01', 1)] };
  const { stdout } = await shop.run(['import', '--dry-run', shop.write(market), shop.write(change)]);
  expect(stdout).toContain('Invoices: 0 added, 1 changed');
  expect(existsSync(shop.database)).toBe(false);

  await shop.load(market);
  const before = dump(shop.database);
  expect((await shop.run(['import', '--dry-run', shop.write(change)])).stdout).toContain('1 changed');
  expect(dump(shop.database)).toEqual(before);
});

test('a dry run that waits for its file holds up no other command', async () => {
  await shop.load(market);
  const pipe = join(shop.folder, 'pipe');
  execFileSync('mkfifo', [pipe]);
  const trial = shop.start(['import', '--dry-run', pipe]);
  // This opens only once the dry run is reading.
  const writer = await open(pipe, 'w');
  expect((await shop.run(['user', 'suspend', '1234', 'clerk@example.com'])).code).toBe(0);
  await writer.writeFile(JSON.stringify(storeFile()));
  await writer.close();
  expect((await trial.done).code).toBe(0);
});

const REPORT_MEMORY =
  '--import=data:text/javascript,process.on(%22exit%22,()=>console.log(%22peak%22,process.resourceUsage().maxRSS))';
const listOf = (entry, count) =>
  `{"format":1,"store":{"tin":"1234"},"invoices":[${`${entry},`.repeat(count)}${entry}]}`;

test.each([
  ['a million empty invoices', () => listOf('{}', 1e6), 'The rest was not checked'],
  ['20 million empty invoices', () => listOf('{}', 2e7), 'over 2.5 million lists and objects'],
  ['30 million numbers', () => listOf('0', 3e7), 'over 8 million values'],
  ['a name of 60 MB', () => listOf(`{"customerName":"${'a'.repeat(6e7)}"}`, 0), 'is over 100,000 characters'],
  ['an amount of 60 MB', () => listOf(`{"total":${'1'.repeat(6e7)}}`, 0), 'is not a decimal'],
  ['a text of 30 million escapes', () => listOf(`"${'\\n'.repeat(3e7)}"`, 0), 'runs on for millions'],
  ['many texts of escapes', () => listOf(`"${'a\\n'.repeat(1e5)}"`, 200), 'must be an object'],
  ['deep nesting', () => '['.repeat(1e6), 'nested over 100 deep'],
])('%s is refused within 1 GB', async (_, text, message) => {
  const { code, stdout, stderr } = await shop.run(['import', shop.write(text())], {
    NODE_OPTIONS: REPORT_MEMORY,
  });
  expect([code, stderr]).toEqual([1, expect.stringContaining(message)]);
  expect(Number(/peak (\d+)/.exec(stdout)[1])).toBeLessThan(1_000_000);
});
