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
/** Loading their hundreds of small files took half of a command's start-up. */
const BUILT_IN = ['kysely', 'zod', 'fastify-type-provider-zod', 'date-fns', '@date-fns/tz'];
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

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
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
  external: Object.keys(dependencies).filter((name) => !BUILT_IN.includes(name)),
  // One of them brings in CommonJS code, which loads Node's own modules by `require`.
  banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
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
