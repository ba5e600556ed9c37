import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, inject } from 'vitest';
import { afterFile } from './after-file';
import { clientsOf } from './test-server';

/** Runs the built command with only these settings. */
function spawnCommand(args, environment) {
  const child = spawn(process.execPath, [inject('command'), ...args], {
    env: { PORT: '0', RATE_LIMIT: 'off', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  for (const stream of Object.keys(output)) child[stream].on('data', (text) => (output[stream] += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const kill = (signal = 'SIGKILL') => (child.kill(signal), ended);
  afterFile(kill);
  return { child, output, ended, kill };
}

export function runCommand(args, environment = {}, input = '') {
  const { child, ended } = spawnCommand(args, environment);
  // A command that refuses early never reads its input.
  child.stdin.on('error', () => {}).end(input);
  return ended;
}

/** The server in a process of its own. `kill` gives its exit code and all that it printed. */
export async function startProcess(environment) {
  const { child, output, ended, kill } = spawnCommand([], environment);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(output.stdout);
      if (address) resolve(address[0]);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return { ...clientsOf(url), kill };
}

/** How a command ends when the operator has something to fix: with one line, and no stack trace. */
export const refusalSaying = (words) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${words}.*\\n$`)),
});
