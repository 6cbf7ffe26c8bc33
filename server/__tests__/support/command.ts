// Drives the built product through its command, as an operator would.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const BIN = join(__dirname, '../../../bin/store-companion');

/** A scratch folder with a database of its own. `close` ends what it started and removes it. */
export function installation(bin = BIN) {
  const folder = mkdtempSync(join(tmpdir(), 'store-companion-test-'));
  const database = join(folder, 'shop.db');
  const running = [];
  let files = 0;

  function start(args, env = {}) {
    const settings = { DATABASE_URL: database, HOST: '127.0.0.1', PORT: '0', ...env };
    const child = spawn(process.execPath, [bin, ...args], {
      cwd: folder,
      env: { ...process.env, ...settings },
    });
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', (text) => (output.stdout += text));
    child.stderr.on('data', (text) => (output.stderr += text));
    const done = once(child, 'close').then(([code]) => ({ code, ...output }));
    const printed = (pattern) =>
      new Promise((resolve, reject) => {
        const look = () => {
          const match = pattern.exec(output.stdout + output.stderr);
          if (match) resolve(match);
        };
        child.stdout.on('data', look);
        child.stderr.on('data', look);
        look();
        done.then(() => reject(new Error(`Ended without printing ${pattern}: ${output.stderr}`)));
      });
    running.push({ child, done });
    return { child, done, printed };
  }

  function write(content) {
    const path = join(folder, `store-${++files}.json`);
    writeFileSync(
      path,
      typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content),
    );
    return path;
  }

  return {
    folder,
    database,
    start,
    write,
    run: (args, env) => start(args, env).done,
    /** Runs a command with this text on its standard input. */
    feed(args, text) {
      const { child, done } = start(args);
      child.stdin.on('error', () => {}).end(text);
      return done;
    },
    async load(...stores) {
      const result = await start(['import', ...stores.map(write)]).done;
      if (result.code !== 0) throw new Error(result.stderr);
      return result;
    },
    async serve(command = 'serve', env = {}) {
      const server = start([command], env);
      const [address] = await server.printed(/http:\/\/\S+(?=\n)/);
      return { ...server, address };
    },
    async close() {
      for (const { child } of running) child.kill();
      await Promise.all(running.map(({ done }) => done));
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
