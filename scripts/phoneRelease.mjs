// Generates one platform's native project anew, then builds and installs its release.
import { readFileSync, writeFileSync } from 'node:fs';
import { install } from './install.mjs';
import { addressFault } from './phoneAddress.cjs';
import { run } from './shell.mjs';

const BUILDS = new Map([
  ['android', 'npx expo run:android --variant release'],
  ['ios', 'npx expo run:ios --configuration Release --device'],
]);
const NO_BUILD = '--no-build';

const [platform = '', ...flags] = process.argv.slice(2);
const build = BUILDS.get(platform);
if (!build || flags.some((flag) => flag !== NO_BUILD)) {
  console.error(`Usage: npm run phone:release -- android|ios [${NO_BUILD}]`);
  process.exit(2);
}
const fault = addressFault(process.env.EXPO_PUBLIC_API_URL ?? '', { release: true });
if (fault) {
  console.error(fault);
  process.exit(1);
}

install();

// Prebuild adds the app's libraries to `dependencies`, from where they would be installed with the server.
const manifest = readFileSync('package.json');
const restoreManifest = () => writeFileSync('package.json', manifest);
process.once('exit', restoreManifest);
// Without a listener, Ctrl+C would end this script before its exit handler.
process.once('SIGINT', () => process.exit(130));
// Always clean: Gradle does not notice a changed address, and would keep the bundle that has the old one.
run(`npx expo prebuild --clean --no-install --platform ${platform}`, { EXPO_NO_GIT_STATUS: '1' });
restoreManifest();
process.off('exit', restoreManifest);

if (!flags.includes(NO_BUILD)) run(build);
