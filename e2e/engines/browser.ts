import { CAN_RUN_WEBKIT } from '../../scripts/lib/engines';
import { test as base } from '../support/server';
import { launchFirefox } from './firefox';
import { launchWebKit } from './webkit';

/** What the tests need of an engine. Playwright drives only its own patched builds of these two. */
export interface Browser {
  open(url: string): Promise<void>;
  /** Goes on to another page, from which `back` returns. */
  leaveFor(url: string): Promise<unknown>;
  back(): Promise<unknown>;
  evaluate(script: (...values) => unknown, ...values: unknown[]): Promise<unknown>;
  /** Presses at the first point and lets go at the last, so one point is a tap. */
  drag(points: { x: number; y: number }[]): Promise<void>;
  type(text: string): Promise<void>;
  close(): Promise<void>;
}

const ENGINES = { WebKit: launchWebKit, Firefox: launchFirefox };

/** Declares the same tests for each engine. They run in turn, in one browser. */
export function inEachEngine(declare: (test: typeof base, name: string) => void) {
  for (const [name, launch] of Object.entries(ENGINES)) {
    const test = base.extend({
      engine: [
        async ({}, use) => {
          const browser = await launch();
          await use(browser);
          await browser.close();
        },
        { scope: 'worker' },
      ],
    });
    test.describe(name, () => {
      test.describe.configure({ mode: 'default' });
      test.skip(name === 'WebKit' && !CAN_RUN_WEBKIT, 'WebKitGTK runs only on Linux');
      declare(test, name);
    });
  }
}
