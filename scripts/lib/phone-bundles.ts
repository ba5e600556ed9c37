import { join } from 'node:path';
import { EXPO_ENVIRONMENT, MOBILE, run } from './run';

/** Exports the iOS and Android bundles, which needs no native SDK, and gives their folder. */
export function exportPhoneBundles() {
  // Hermes' compiler is not published for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
  run(`npx expo export --platform ios --platform android --output-dir dist/phones ${bytecode}`, {
    cwd: MOBILE,
    env: EXPO_ENVIRONMENT,
  });
  return join(MOBILE, 'dist/phones');
}
