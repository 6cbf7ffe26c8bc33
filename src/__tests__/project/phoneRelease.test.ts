import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const HTTPS = 'https://shop.example';
const copy = mkdtempSync(join(tmpdir(), 'store-companion-release-'));
const textIn = (path) => readFileSync(join(copy, path), 'utf8');

beforeAll(() => {
  // With no lockfile, the script installs nothing into the borrowed packages.
  for (const path of [
    'package.json',
    '.gitignore',
    'app.config.ts',
    'assets',
    'scripts',
    'src/styles',
    'src/i18n',
  ])
    cpSync(path, join(copy, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
});
afterAll(() => rmSync(copy, { recursive: true }));

const node = (args, address, cwd) =>
  spawnSync(process.execPath, args, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, EXPO_PUBLIC_API_URL: address },
  });
const release = (platform, address) =>
  node(['scripts/phoneRelease.mjs', platform, '--no-build'], address, copy);

test.each([
  ['', /needs the server's address/],
  ['shop.example', /needs the server's address/],
  ['http://shop.example', /must be an HTTPS address/],
])('a release for "%s" is refused before anything is made', (address, reason) => {
  expect(release('android', address)).toMatchObject({ status: 1, stderr: expect.stringMatching(reason) });
  expect(existsSync(join(copy, 'android'))).toBe(false);
});

test('the bundler takes plain HTTP in development only, whatever starts it', () => {
  const tryBoth = `for (const dev of [true, false]) {
    const context = { dev, originModulePath: 'index.ts', resolveRequest: () => 'resolved' };
    try { console.log(require('./metro.config.js').resolver.resolveRequest(context, './App', 'android')); }
    catch ({ message }) { console.log(message); }
  }`;
  expect(node(['-e', tryBoth], 'http://shop.example').stdout).toMatch(
    /^resolved\n.*must be an HTTPS address/,
  );
});

test.each([
  ['android', 'app/src/main/res/values/styles.xml', /android:useBoundsForWidth.*>false</],
  ['ios', 'StoreCompanion/AppDelegate.swift', /ExpoReactNativeFactoryProvider/],
])(
  'the %s project is made anew, and tracked files stay as they were',
  (platform, file, setting) => {
    const oldBuild = join(copy, platform, 'build/bundle-with-an-old-address');
    mkdirSync(oldBuild, { recursive: true });
    expect(release(platform, HTTPS)).toMatchObject({ status: 0 });
    expect(existsSync(oldBuild)).toBe(false);
    expect(textIn(join(platform, file))).toMatch(setting);
    for (const tracked of ['package.json', '.gitignore', 'app.config.ts'])
      expect(textIn(tracked)).toBe(readFileSync(tracked, 'utf8'));
  },
  180_000,
);
