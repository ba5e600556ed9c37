import { join } from 'node:path';
import { EXPO_ENVIRONMENT, MOBILE, run } from './run';

/** Exports the iOS and Android bundles, which needs no native SDK, and gives their folder. */
export function exportPhoneBundles() {
  // Hermes' compiler is not published for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
  run(`npx expo export --platform ios --platform android --output-dir dist/phones ${bytecode}`, {
    cwd: MOBILE,
    // These bundles are only checked and measured, so any address will do.
    env: { ...EXPO_ENVIRONMENT, API_URL: 'http://127.0.0.1:3000' },
  });
  return join(MOBILE, 'dist/phones');
}
