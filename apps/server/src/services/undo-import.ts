import { type ImportChange, type Service, type UndoResult } from '@sales-proposal/core';
import { isEqual, pickBy } from 'es-toolkit';
import { deleteRecords } from '../changes/deletions';
import { raiseCounter, type Write } from '../changes/write';
import { mapInSlices } from '../heavy-work/slices';
import { loadRecords, saveRecords } from '../records/store';
import { asAdded } from './import-services';

/** Takes back what an import did, but no edit made since: a field goes back only while it holds the imported value. */
export async function undoImport(write: Write, changes: ImportChange[]): Promise<UndoResult> {
  const stored = new Map((await loadRecords(write, 'service')).map((service) => [service.id, service]));
  const removed: Service[] = [];
  const restored: Service[] = [];
  let kept = 0;

  await mapInSlices(changes, ({ id, before, after }) => {
    const service = stored.get(id);
    if (!service) return;
    stored.delete(id);
    const holds = (values: object) => (name: string) =>
      isEqual(service[name as keyof Service], (values as Record<string, unknown>)[name]);
    if (before) {
      const old = pickBy(before, (_value, name) => holds(after)(name));
      if (Object.keys(old).length > 0) restored.push({ ...service, ...old });
      if (!Object.keys(before).every((name) => name in old || holds(before)(name))) kept++;
    } else {
      const added = asAdded(after);
      if (Object.keys(added).every(holds(added))) removed.push(service);
      else kept++;
    }
  });

  await raiseCounter(write, Math.max(0, restored.length + removed.length - 1));
  await saveRecords(write, 'service', restored);
  await deleteRecords({ ...write, seq: write.seq + restored.length }, 'service', removed);
  return { removed: removed.length, restored: restored.length, kept };
}
