import type { Brand } from '@sales-proposal/core';
import { readSetting, removeSetting, writeSetting } from '@/lib/database/settings';
import type { Logo } from '@/lib/sync/change';
import { workspace } from './account';

/** Saves only the given fields, so that another phone's changes to the others stand. A null logo removes it. */
export function saveBrand(changes: Partial<Brand>, logo?: Logo | null) {
  const { providerId, write } = workspace();
  const target = { id: providerId, label: '', action: 'update' } as const;
  return write(async (transaction) => {
    if (Object.keys(changes).length > 0)
      await transaction.queue([{ ...target, kind: 'provider', body: changes }]);
    if (logo !== undefined) await transaction.queue([{ ...target, kind: 'logo', body: logo }]);
    await removeSetting(transaction, 'unfinishedBrand');
    await removeSetting(transaction, 'unfinishedLogo');
  });
}

export const readUnfinishedBrand = () =>
  workspace().read(async (sql) => ({
    typed: await readSetting(sql, 'unfinishedBrand'),
    logo: await readSetting(sql, 'unfinishedLogo'),
  }));

export type UnfinishedBrand = Awaited<ReturnType<typeof readUnfinishedBrand>>;

export const keepUnfinishedBrand = (typed: object) =>
  workspace().write((transaction) => writeSetting(transaction, 'unfinishedBrand', typed));

export const keepUnfinishedLogo = (logo: Logo | null) =>
  workspace().write(async (transaction) => {
    if (logo) await writeSetting(transaction, 'unfinishedLogo', logo);
    else await removeSetting(transaction, 'unfinishedLogo');
  });
