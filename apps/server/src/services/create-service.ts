import { randomUUID } from 'node:crypto';
import { type NewService, type Service, SERVICE_DEFAULTS } from '@sales-proposal/core';
import { refuseIfDeleted } from '../changes/deletions';
import type { Write } from '../changes/write';
import { findService, placesAtEnd, saveServices } from './store';

export async function createService(
  write: Write,
  { id = randomUUID(), ...input }: NewService,
): Promise<Service> {
  const existing = await findService(write, id);
  if (existing) return existing;
  await refuseIfDeleted(write, 'service', id);

  const sortOrder = input.sortOrder ?? (await placesAtEnd(write))(1);
  const service = { id, providerId: write.providerId, ...SERVICE_DEFAULTS, ...input, sortOrder };
  await saveServices(write, [service]);
  return service;
}
