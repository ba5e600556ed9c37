const { spawn } = require('node:child_process');
const { on, once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** Runs the built server for the app's tests, and tells them its address. */
module.exports = async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'proposals-jest-'));
  const server = spawn(process.execPath, [require.resolve('../../../../dist/server/cli.js')], {
    env: { PORT: '0', RATE_LIMIT: 'off', DATA_DIR },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.stopServer = async () => {
    server.kill();
    await once(server, 'exit');
    rmSync(DATA_DIR, { recursive: true });
  };
  for await (const [output] of on(server.stdout, 'data', { close: ['end'] })) {
    const address = /http:\/\/[\d.:]+/.exec(output)?.[0];
    if (address) return void (process.env.API_URL = address);
  }
  throw new Error('The server did not start.');
};
