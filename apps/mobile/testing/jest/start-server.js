const { spawn } = require('node:child_process');
const { on, once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

async function startServer(stops) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'proposals-jest-'));
  const server = spawn(process.execPath, [require.resolve('../../../../dist/server/cli.js')], {
    env: { PORT: '0', RATE_LIMIT: 'off', DATA_DIR },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  stops.push(async () => {
    server.kill();
    await once(server, 'exit');
    rmSync(DATA_DIR, { recursive: true });
  });
  for await (const [output] of on(server.stdout, 'data', { close: ['end'] })) {
    const address = /http:\/\/[\d.:]+/.exec(output)?.[0];
    if (address) return address;
  }
  throw new Error('The server did not start.');
}

/** Runs the built server for the app's tests, and an empty installation beside it, and tells them the addresses. */
module.exports = async () => {
  const stops = [];
  globalThis.stopServer = () => Promise.all(stops.map((stop) => stop()));
  [process.env.API_URL, process.env.EMPTY_API_URL] = await Promise.all([
    startServer(stops),
    startServer(stops),
  ]);
};
