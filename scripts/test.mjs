// Installs and builds what it must, then runs every check.
import { provideChromium } from './chromium.mjs';
import { run } from './shell.mjs';

run('npm run --silent build');
await provideChromium();
run('npx prettier --check .');
run('npx eslint --max-warnings 0 .');
run('npx tsc --noEmit');
run('npx tsx scripts/schemas.ts --check');
run('node scripts/phoneBundles.mjs');
run('npx jest');
run('npx playwright test');
