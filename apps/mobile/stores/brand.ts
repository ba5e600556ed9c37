import type { Brand } from '@sales-proposal/core';
import { readSetting, removeSetting, writeSetting } from '@/lib/database/settings';
import { workspace } from './account';

/** Saves only the given fields, so that another phone's changes to the others stand. A form says what it was opened on. */
export function saveBrand(changes: Partial<Brand>, seen?: Brand) {
  const { providerId, write } = workspace();
  const target = { id: providerId, label: '', action: 'update' } as const;
  return write(async (transaction) => {
    if (Object.keys(changes).length > 0)
      await transaction.queue([{ ...target, kind: 'provider', body: changes, seen }]);
    await removeSetting(transaction, 'unfinishedBrand');
  });
}

export const readUnfinishedBrand = () =>
  workspace().read(async (sql) => ({
    typed: await readSetting(sql, 'unfinishedBrand'),
  }));

export type UnfinishedBrand = Awaited<ReturnType<typeof readUnfinishedBrand>>;

export const keepUnfinishedBrand = (typed: object) =>
  workspace().write((transaction) => writeSetting(transaction, 'unfinishedBrand', typed));
