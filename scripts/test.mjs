// Installs and builds what it must, then runs every check. A failed check does not stop the others.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { provideChromium } from './chromium.mjs';
import { install } from './install.mjs';

/** These have no time limit to miss, so they run beside the rest, on whatever processor time it leaves. */
const IN_BACKGROUND = [
  ['npx eslint --max-warnings 0 .', 'npx prettier --check .'],
  ['npx tsc --noEmit', 'npx tsx scripts/schemas.ts --check', 'node scripts/phoneBundles.mjs'],
];
const BUILD = 'npm run --silent build';
/** Each takes every core, so they take turns. Drawing screens makes much short-lived garbage, hence the flag. */
const TESTS = ['node --max-semi-space-size=64 node_modules/jest/bin/jest.js', 'npx playwright test'];

/** @type {{ command: string, passed: boolean, seconds: number, output: string }[]} */
const results = [];

/**
 * A background check's output is kept for the summary, so that it does not cut into another's.
 * @param {string} command
 * @param {{ background: boolean }} where
 * @returns {Promise<boolean>}
 */
async function check(command, { background }) {
  const started = Date.now();
  if (!background) console.log(`\n$ ${command}`);
  const child = spawn(command, { shell: true, stdio: background ? ['ignore', 'pipe', 'pipe'] : 'inherit' });
  if (background && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  const [status] = await once(child, 'close');
  const passed = status === 0;
  if (background && !passed) console.error(`\nFailed, with its output at the end: ${command}`);
  results.push({ command, passed, seconds: Math.round((Date.now() - started) / 1000), output });
  return passed;
}

/** @type {(commands: string[], where: { background: boolean }) => Promise<void>} */
async function inTurn(commands, where) {
  for (const command of commands) await check(command, where);
}

install();
await provideChromium();
const background = Promise.all(IN_BACKGROUND.map((commands) => inTurn(commands, { background: true })));
if (await check(BUILD, { background: false })) await inTurn(TESTS, { background: false });
await background;

for (const { command, output } of results) if (output) console.log(`\n$ ${command}\n${output.trimEnd()}`);
console.log();
for (const { command, passed, seconds } of results)
  console.log(`${passed ? 'passed' : 'FAILED'} ${String(seconds).padStart(4)} s  ${command}`);
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
