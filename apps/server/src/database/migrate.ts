import { type ColumnDataType, Migrator } from 'kysely';
import { OperatorError } from '../operator-error';
import { initial } from './migrations/001-initial';
import { records } from './migrations/002-records';
import { deals } from './migrations/003-deals';
import { deletedAccounts } from './migrations/004-deleted-accounts';
import { replyDifferences } from './migrations/005-reply-differences';
import { images } from './migrations/006-images';
import { cleanEmails } from './migrations/007-clean-emails';
import { lineage } from './migrations/008-lineage';
import { recovery } from './migrations/009-recovery';
import type { Database } from './tables';

/** Brings a database up to date, or closes it. `binary` is the one column type that the two name differently. */
export async function migrate(db: Database, binary: ColumnDataType) {
  const migrations = {
    '001-initial': initial(binary),
    '002-records': records,
    '003-deals': deals,
    '004-deleted-accounts': deletedAccounts,
    '005-reply-differences': replyDifferences,
    '006-images': images(binary),
    '007-clean-emails': cleanEmails,
    '008-lineage': lineage,
    '009-recovery': recovery,
  };
  const result = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (!result.error) return;
  await db.destroy();
  const error = result.error as Error;
  throw /previously executed migration .* is missing/.test(error.message)
    ? new OperatorError('The database was written by a newer version. Install that version or a later one.')
    : error;
}
