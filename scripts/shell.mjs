// The scripts here run on a fresh clone, so they import nothing from node_modules until it is installed.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY = '1';

/**
 * Runs a command line in the project's root, and ends this script if it fails.
 * @param {string} command
 * @param {Record<string, string>} [env]
 * @returns {void}
 */
export function run(command, env = {}) {
  console.log(`\n$ ${command}`);
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env: { ...process.env, ...env } });
  if (status !== 0) process.exit(status ?? 1);
}
