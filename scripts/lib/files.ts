import { existsSync, readdirSync, statSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Every file at or under a path, in a fixed order. `skip` is tested on each name. */
export function filesUnder(path: string, skip?: RegExp): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skip));
}

/** The first of these programs that is on PATH. */
export const onPath = (...names: string[]) =>
  names
    .flatMap((name) => (process.env.PATH?.split(delimiter) ?? []).map((folder) => join(folder, name)))
    .find(existsSync);
