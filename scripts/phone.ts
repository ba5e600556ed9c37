import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { MOBILE, ROOT } from './lib/run';

/** Containers and VPNs add interfaces that a phone cannot reach. */
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vEthernet|utun|tun)/;

const address = Object.entries(networkInterfaces())
  .flatMap(([name, addresses = []]) => (VIRTUAL.test(name) ? [] : addresses))
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
const url = process.env.PUBLIC_URL ?? (address && `http://${address}:${process.env.PORT ?? 3000}`);
if (!url) {
  console.error(
    "Connect this computer to your phone's network, or set PUBLIC_URL to an address that the phone can reach.",
  );
  process.exit(1);
}

const processes = [
  spawn(process.execPath, ['dist/server/cli.js'], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { HOST: '0.0.0.0', ...process.env, PUBLIC_URL: url },
  }),
  spawn(process.execPath, [`${ROOT}/node_modules/expo/bin/cli`, 'start', ...process.argv.slice(2)], {
    cwd: MOBILE,
    stdio: 'inherit',
    // Not offline, since Expo Go on an iPhone opens only projects that are served by its own Expo account.
    env: { EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1', ...process.env, API_URL: url },
  }),
];

const stopBoth = () => processes.forEach((child) => child.kill());
process.once('SIGTERM', stopBoth);
for (const child of processes) {
  child.once('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
