// `npm run phone`: the server and Expo's dev server, for a phone on the same network. Add `-- --demo` for
// the demo's data.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, COMMAND, EXPO } from './setup.js';
import { ROOT, TOOL_ENV } from './steps.js';

/** This machine's address on the local network. Home and office ranges come before those of VPNs. */
function localAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const address = addresses.find((one) => one.startsWith('192.168.')) ?? addresses[0];
  if (address) return address;
  console.error('This computer is not on a network that a phone could reach.');
  process.exit(1);
}

const url = process.env.EXPO_PUBLIC_API_URL || `http://${localAddress()}:${process.env.PORT || 8080}`;
await build();

const server = spawn(process.execPath, [COMMAND, 'serve', ...process.argv.slice(2)], {
  env: { BIND_ADDRESS: '0.0.0.0', PUBLIC_URL: url, ...process.env },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const children = [server];
const stopAll = () => children.forEach((child) => child.kill());
const stopWith = (child) =>
  child.on('exit', (status) => {
    process.exitCode ||= status ?? 0;
    stopAll();
  });
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
stopWith(server);

server.stdout.on('data', (text) => {
  process.stdout.write(text);
  if (!String(text).includes('is running at')) return;
  console.log(`The phone will call ${url}. Set EXPO_PUBLIC_API_URL if it should use another address.`);
  const expo = spawn(process.execPath, [fileURLToPath(import.meta.resolve('expo/bin/cli')), 'start'], {
    cwd: join(ROOT, EXPO.cwd),
    env: { ...TOOL_ENV, ...EXPO.env, EXPO_PUBLIC_API_URL: url },
    stdio: 'inherit',
  });
  children.push(stopWith(expo));
});
