import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { installation } from './support/command';
import { storeFile } from './support/stores';

/** Has the command take its pipes for a terminal, so that the test needs no program that makes one. */
const AS_TERMINAL = `Object.assign(process.stdin, { isTTY: true, setRawMode() {} });
  Object.assign(process.stdout, { isTTY: true, columns: 200, rows: 50 });`;
const [DOWN, SPACE, ENTER] = ['\u001b[B', ' ', '\r'];
const choice = (place) => DOWN.repeat(place) + ENTER;

const site = installation();
beforeAll(() => site.load(storeFile()));
afterAll(() => site.close());

/** Runs an import as on a terminal, presses each question's keys, and gives all that it printed. */
async function answering(args, answers) {
  const { child, printed, done } = site.start(args, {
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(AS_TERMINAL)}`,
  });
  [child.stdout, child.stderr].forEach((stream) => stream.setMaxListeners(0));
  for (const [question, keys] of answers) {
    await printed(question);
    child.stdin.write(keys);
  }
  await printed(/Imported/);
  child.stdin.end();
  const { code, stdout } = await done;
  expect(code).toBe(0);
  return stdout;
}

test('the questions lead from an unknown header row to an import, and are asked once', async () => {
  const exported = (name, row) => {
    writeFileSync(join(site.folder, name), `Reçu;Jour;Somme;Client;Heure;Reste;Caisse\n${row}\n`, 'latin1');
    return ['import', '--store', '1234', name];
  };
  const stdout = await answering(exported('first.csv', '7;03/04/2026;1.250;Zoë;16:30;250;2'), [
    [/How was it saved/, choice(1)],
    [/What is one row of it/, choice(0)],
    [/receipt's number\?.*"Reçu", such as "7"/s, choice(0)],
    [/holds the date/, choice(0)],
    [/holds the whole invoice's total/, choice(0)],
    [/holds the customer/, choice(1)],
    [/holds the status/, choice(0)],
    [/holds the type/, choice(0)],
    [/any of these too/, SPACE + ENTER],
    [/holds the time/, choice(1)],
    [/tell what was paid/, choice(1)],
    [/Which column holds what is still owed/, choice(0)],
    [/"03\/04\/2026"\. Which comes first/, choice(0)],
    [/"1\.250"\. Which mark/, choice(1)],
  ]);
  expect(stdout).toContain('1 invoice on 2026-04-03: 1,250.00 USD');
  expect(stdout).toContain('1 payment on 2026-04-03: 1,000.00 USD');
  expect(stdout).toMatch(/customer from "Client", time from "Heure".*\n.*not used: "Caisse"/);

  const next = await site.run(exported('next.csv', '8;05/04/2026;2.000;;09:00;0;2'));
  expect(next.stdout).toContain('1 invoice on 2026-04-05: 2,000.00 USD');
});

test('the questions keep what --column said, and do not ask it again', async () => {
  writeFileSync(
    join(site.folder, 'bills.csv'),
    'Bill,Via,Day,Sum,Open,Status\n9,Cash,2026-06-01,80,30,Draft\n',
  );
  const columns = ['number=Bill', 'method=via', 'balance=Open', 'status='].flatMap((given) => [
    '--column',
    given,
  ]);
  const stdout = await answering(
    ['import', '--store', '1234', 'bills.csv', ...columns],
    [
      [/What is one row of it/, choice(0)],
      [/holds the date/, choice(0)],
      [/holds the whole invoice's total/, choice(0)],
      [/holds the customer/, choice(0)],
      [/holds the type/, choice(0)],
      [/any of these too/, ENTER],
    ],
  );
  expect(stdout).toContain('1 payment on 2026-06-01: 50.00 USD');
  expect(stdout).toMatch(
    /number from "Bill", method from "via", balance from "Open".*\n.*not used: "Status"/,
  );
});
