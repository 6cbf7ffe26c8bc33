// Runs the given command with the project built and a Chromium at hand.
import { provideChromium } from './chromium.mjs';
import { run } from './shell.mjs';

run('npm run --silent build');
await provideChromium();
run(process.argv.slice(2).join(' '));
