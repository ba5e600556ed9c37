import { exportPhoneBundles } from './lib/phone-bundles';
import { announce, MOBILE, run } from './lib/run';
import { ensureTestPrograms } from './lib/test-programs';

ensureTestPrograms();
run('npm run --silent build');

announce('Format, lint and types');
run('npx prettier --check .');
run('npm run --silent lint');
for (const project of ['packages/core', 'packages/page', 'apps/server', 'apps/mobile', '.'])
  run(`npx tsc -p ${project}`);

announce('Core, page, server on both databases, and sync');
run('npx vitest run');

announce('The app under the iOS and Android presets');
run('npx jest', { cwd: MOBILE });

announce('End to end in Chromium, WebKit and Firefox');
run('npx playwright test');

announce('The iOS and Android bundles');
exportPhoneBundles();

announce('All checks passed');
