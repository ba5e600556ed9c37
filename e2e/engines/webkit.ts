import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Capabilities, WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import { findWebKitDriver, findXvfb } from '../../scripts/lib/engines';
import type { Browser } from './browser';

async function startDisplay() {
  const xvfb = spawn(findXvfb(), '-displayfd 1 -nolisten tcp -screen 0 1280x1024x24'.split(' '), {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  process.once('exit', () => xvfb.kill());
  const [number] = await once(xvfb.stdout, 'data');
  return { name: `:${String(number).trim()}`, stop: () => xvfb.kill() };
}

/** WebKitGTK's own small browser, which has no update or telemetry service to switch off. */
export async function launchWebKit(): Promise<Browser> {
  const display = await startDisplay();
  const port = await findFreePort('127.0.0.1');
  const service = new DriverService(findWebKitDriver(), {
    hostname: '127.0.0.1',
    port,
    args: [`--port=${port}`, '--host=127.0.0.1'],
    env: { ...process.env, DISPLAY: display.name, GDK_BACKEND: 'x11', WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  });
  const driver = WebDriver.createSession(
    new Executor(new HttpClient(await service.start())),
    new Capabilities(),
  );
  await driver.manage().window().setRect({ width: 500, height: 900 });

  const pointAt = (point) => ({ ...point, duration: 0 });
  return {
    open: (url) => driver.get(url),
    // When a script leaves just after the load, Back sometimes passes over the page.
    leaveFor: (url) => driver.get(url),
    back: () => driver.navigate().back(),
    evaluate: (script, ...values) => driver.executeScript(script, ...values),
    async drag([first, ...rest]) {
      const actions = driver.actions({ async: true }).move(pointAt(first)).press();
      for (const point of rest) actions.move(pointAt(point));
      await actions.release().perform();
    },
    type: (text) => driver.actions({ async: true }).sendKeys(text).perform(),
    async close() {
      await driver.quit();
      await service.kill();
      display.stop();
    },
  };
}
