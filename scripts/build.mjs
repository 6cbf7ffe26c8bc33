// Builds the server and the browser build into dist/, installing first where it must.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { install } from './install.mjs';
import { run } from './shell.mjs';

// `npm ci` runs this script as `prepare`; the run that started it builds afterwards.
if (process.env.STORE_COMPANION_INSTALLING) process.exit(0);
install();
const esbuild = await import('esbuild');

const APP_SOURCES = ['src', 'domain', 'public', 'assets', 'App.tsx', 'index.ts'];
const APP_SETTINGS = [
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
  'scripts/build.mjs',
];
const STAMP = 'dist/web.sha256';

/** @type {(path: string) => string[]} */
function filesAt(path) {
  if (path.endsWith('__tests__')) return [];
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesAt(join(path, name)))
    : [path];
}

/** @returns {string} */
function appFingerprint() {
  const hash = createHash('sha256');
  for (const file of [...APP_SOURCES, ...APP_SETTINGS].flatMap(filesAt))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

rmSync('dist/server', { recursive: true, force: true });
await esbuild.build({
  entryPoints: ['server/main.ts'],
  outdir: 'dist/server',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  packages: 'external',
});

const fingerprint = appFingerprint();
if (!existsSync(STAMP) || !existsSync('dist/web') || readFileSync(STAMP, 'utf8') !== fingerprint) {
  rmSync(STAMP, { force: true });
  run('npx expo export --platform web --output-dir dist/web');
  await esbuild.build({
    entryPoints: ['src/browser/firstPaint.ts'],
    outfile: 'dist/web/first-paint.js',
    bundle: true,
    minify: true,
  });
  writeFileSync(STAMP, fingerprint);
}
