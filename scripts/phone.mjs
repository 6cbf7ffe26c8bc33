// Starts the demo where a phone on the same network can reach it, then Expo.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { run } from './shell.mjs';

const addresses = Object.values(networkInterfaces()).flat();
const host =
  process.env.HOST || addresses.find((found) => found?.family === 'IPv4' && !found.internal)?.address;
if (!host || host === '0.0.0.0') {
  console.error("Set HOST to this computer's address on the phone's network.");
  process.exit(1);
}

run('npm run --silent build');
const demo = spawn(process.execPath, ['bin/store-companion', 'demo'], {
  env: { ...process.env, HOST: host },
  stdio: ['ignore', 'pipe', 'inherit'],
});
process.once('exit', () => demo.kill());
demo.once('exit', (code) => process.exit(code ?? 1));

let printed = '';
while (!printed.includes('Ctrl+C')) printed += String(await once(demo.stdout, 'data'));
const address = /http\S+/.exec(printed)?.[0] ?? '';
console.log(`${printed}\nOn an iPhone, or without Expo Go, open ${address} in the phone's browser.`);
run('npx expo start', {
  EXPO_PUBLIC_API_URL: address,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
});
