import { type ImportChange, type ImportedService, LIMITS } from '@sales-proposal/core';
import { t } from 'i18next';
import { readSetting, removeSetting, writeSetting } from '@/lib/database/settings';
import { needingConnection } from '@/lib/describe-error';
import { toast, whileWaiting } from '@/lib/feedback/toasts';
import { logged } from '@/lib/log';
import { pull } from '@/lib/sync/pull';
import { push } from '@/lib/sync/push';
import { workspace } from './account';

type Report = (fraction: number) => void;

/** The change has happened by now. If the connection drops here, the next sync brings the rest. */
const fetchResult = (report: Report = () => {}) =>
  pull(workspace(), ({ done, total }) => report(done / total), LIMITS.feedPage).catch(
    logged('Reading imported services'),
  );

export async function importServices(changes: ImportChange[], report: Report) {
  // Services added offline go first, so that the server has those that the import updates.
  await push(workspace());
  const services = changes.map(({ id, after }) => ({ ...after, id }) as ImportedService);
  const result = await workspace().api.importServices(services, (fraction) => report(fraction / 2));
  await workspace().write((transaction) => writeSetting(transaction, 'lastImport', changes));
  await fetchResult((fraction) => report((1 + fraction) / 2));
  return result;
}

export const readLastImport = () => workspace().read((sql) => readSetting(sql, 'lastImport'));

async function undo(changes: ImportChange[]) {
  // Edits made since go first, so that the server sees and keeps them.
  await push(workspace());
  const result = await workspace().api.undoImport(changes);
  await workspace().write((transaction) => removeSetting(transaction, 'lastImport'));
  await fetchResult();
  return result;
}

export async function undoLastImport() {
  const changes = await readLastImport();
  if (!changes) return;
  const { kept } = await whileWaiting(
    t('import.undoing'),
    needingConnection(t('import.connectToUndo'), undo(changes)),
  );
  toast(kept > 0 ? t('import.undoneBut', { count: kept }) : t('import.undone'));
}
