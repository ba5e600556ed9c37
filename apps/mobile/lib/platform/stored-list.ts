import { Mutex } from 'async-mutex';
import { readStored, removeStored, writeStored } from './secure-storage';

/** A short list in secure storage. Its changes take turns, so that none undoes another. */
export function storedList<Item>(key: string) {
  const turn = new Mutex();
  const read = async () => JSON.parse((await readStored(key)) ?? '[]') as Item[];
  return {
    read: () => turn.runExclusive(read),
    change: (update: (items: Item[]) => Item[]) =>
      turn.runExclusive(async () => {
        const items = update(await read());
        await (items.length > 0 ? writeStored(key, JSON.stringify(items)) : removeStored(key));
      }),
  };
}
