import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from './installation';

export const HASHED_SCRIPT = `index-${'0a'.repeat(16)}.js`;

/** A folder laid out like the app's browser build. */
export function smallWebApp() {
  const folder = temporaryFolder();
  writeFileSync(join(folder, 'index.html'), `<script src="/app/${HASHED_SCRIPT}"></script>`);
  writeFileSync(join(folder, HASHED_SCRIPT), 'document.title = "App"');
  return folder;
}
