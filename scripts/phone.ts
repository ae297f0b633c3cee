// Starts the server and Expo on this computer's network address. Arguments go on to `expo start`.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { EXPO_CLI } from './expo';

const VIRTUAL_ADAPTER = /^(docker|br-|veth|virbr|vmnet|vbox|u?tun|tailscale|wg|bridge)/i;

function networkAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_ADAPTER.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const host = process.env.HOST ?? networkAddress();
if (!host) {
  console.error(
    "This computer is on no network. Join the phone's Wi-Fi, or set HOST to this computer's address.",
  );
  process.exit(1);
}
const url = `http://${host}:${process.env.PORT ?? 8080}`;
const env = {
  ...process.env,
  HOST: host,
  PUBLIC_URL: url,
  EXPO_PUBLIC_API_URL: url,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
  EXPO_NO_TELEMETRY: '1',
};

// Expo shows this refusal only on the phone.
console.log('For an iPhone, sign in to one Expo account both in Expo Go and here, with `npx expo login`.');

const children = [
  spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [EXPO_CLI, 'start', ...process.argv.slice(2)], { env, stdio: 'inherit' }),
];
const stopBoth = (): void => children.forEach((child) => child.kill());
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
