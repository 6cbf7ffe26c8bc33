// Exports the Android and iOS bundles, which catches imports that only a browser accepts, and checks what is in them.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { run } from './shell.mjs';

const FOLDER = 'dist/phone';
const MOST_BYTES = 4_500_000;
/** Two weights of the typeface, and the icons. */
const FONTS = 3;

/** Only written into the bundles; nothing calls it. */
const ADDRESS = 'https://shop.example';

run(`npx expo export --platform android --platform ios --output-dir ${FOLDER}`, {
  EXPO_PUBLIC_API_URL: ADDRESS,
});

/** @type {{ fileMetadata: Record<string, { bundle: string, assets: { ext: string }[] }> }} */
const { fileMetadata } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, 'utf8'));
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const code = readFileSync(`${FOLDER}/${bundle}`);
  console.log(`${platform}: ${(code.length / 1e6).toFixed(2)} MB of Hermes bytecode`);
  assert.ok(code.length <= MOST_BYTES, `The ${platform} bundle is over ${MOST_BYTES} bytes`);
  assert.equal(
    assets.filter(({ ext }) => ext === 'ttf').length,
    FONTS,
    `The ${platform} bundle has unused fonts`,
  );
  assert.ok(code.includes(ADDRESS), `The ${platform} bundle lacks the server's address`);
  assert.ok(!code.includes('FakeServer'), `The ${platform} bundle has the tests' fake in it`);
}
