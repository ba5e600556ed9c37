import { spawnSync } from 'node:child_process';
import { findChromium } from './chromium';
import { CAN_RUN_WEBKIT, findFirefox, findWebKitDriver, findXvfb } from './engines';
import { onPath } from './files';
import { findPostgres } from './postgres';
import { announce, run } from './run';

/** Tries Debian's package. Where there is no apt, or no right to use it, this simply has no effect. */
function tryDebianPackage(name: string) {
  announce(`Installing ${name}`);
  const apt = `${process.getuid?.() === 0 ? '' : 'sudo -n '}env DEBIAN_FRONTEND=noninteractive apt-get`;
  spawnSync(`${apt} update && ${apt} install -y ${name}`, { shell: true, stdio: 'inherit' });
}

function ensure(find: () => string | undefined, debianPackage: string, advice: string) {
  if (!find()) tryDebianPackage(debianPackage);
  if (find()) return;
  console.error(`${advice}, and run this again.`);
  process.exit(1);
}

/** The tests need real browsers and a real PostgreSQL, and never go on without them. */
export function ensureTestPrograms() {
  if (!findChromium()) tryDebianPackage('chromium');
  if (!findChromium()) run('npx playwright install chromium');
  ensure(findPostgres, 'postgresql', 'Install PostgreSQL, so that initdb is on PATH');
  ensure(() => onPath('pdftotext'), 'poppler-utils', 'Install Poppler, so that pdftotext is on PATH');
  ensure(findFirefox, 'firefox-esr', 'Install Firefox, so that it is on PATH or named by FIREFOX_PATH');
  if (!CAN_RUN_WEBKIT) return;
  ensure(findWebKitDriver, 'webkit2gtk-driver', 'Install WebKitGTK, so that WebKitWebDriver is on PATH');
  ensure(findXvfb, 'xvfb', 'Install Xvfb');
}
