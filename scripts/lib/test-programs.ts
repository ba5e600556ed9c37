import { spawnSync } from 'node:child_process';
import { findChromium } from './chromium';
import { findPostgres } from './postgres';
import { announce, run } from './run';

/** Tries Debian's package. Where there is no apt, or no right to use it, this simply has no effect. */
function tryDebianPackage(name: string) {
  announce(`Installing ${name}`);
  const apt = `${process.getuid?.() === 0 ? '' : 'sudo -n '}env DEBIAN_FRONTEND=noninteractive apt-get`;
  spawnSync(`${apt} update && ${apt} install -y ${name}`, { shell: true, stdio: 'inherit' });
}

/** The tests need a real browser and a real PostgreSQL, and never go on without them. */
export function ensureTestPrograms() {
  if (!findChromium()) tryDebianPackage('chromium');
  if (!findChromium()) run('npx playwright install chromium');
  if (!findPostgres()) tryDebianPackage('postgresql');
  if (!findPostgres()) {
    console.error('Install PostgreSQL, so that initdb is on PATH, and run this again.');
    process.exit(1);
  }
}
