import type { Brand } from '@sales-proposal/core';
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
  });
}
