import { expect } from '../support/server';
import { inEachEngine } from './browser';

/** Unlike Safari, WebKitGTK lacks the file handles through which SQLite writes. */
const SHOWN = { Firefox: 'Garden wedding', WebKit: 'This browser cannot store your work' };

inEachEngine((test, name) => {
  test("the provider's app syncs, or says why it cannot", async ({ engine, server, provider }) => {
    await provider.shared();
    const { token, providerId, email } = provider;
    await engine.open(`${server.url}/`);
    await engine.evaluate(
      (session) => localStorage.setItem('session', session),
      JSON.stringify({ token, providerId, email }),
    );
    await engine.open(`${server.url}/app`);
    await expect
      .poll(() => engine.evaluate(() => document.body.innerText), { timeout: 60_000 })
      .toContain(SHOWN[name]);
  });
});
