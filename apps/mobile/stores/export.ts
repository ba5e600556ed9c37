import { Mutex } from 'async-mutex';
import { t } from 'i18next';
import { needingConnection, UserFacingError } from '@/lib/describe-error';
import { type DownloadWatch, downloadFile } from '@/lib/platform/downloads';
import { workspace } from './account';

async function saveExport(watch: DownloadWatch) {
  const { api, now } = workspace();
  // A download cannot tell a missing connection, a Wi-Fi portal or an ended session from any other failure.
  await needingConnection(t('accountExport.connect'), api.account());
  const name = `${t('accountExport.fileName')}-${now().slice(0, 10)}.zip`;
  const handOver = await downloadFile(api.exportSource, name, 'zip', watch).catch((cause: unknown) => {
    throw new UserFacingError(t('accountExport.failed'), { cause });
  });
  await handOver();
}

const exporting = new Mutex();

export const exportEverything = (watch: DownloadWatch) => exporting.runExclusive(() => saveExport(watch));

export const isExporting = () => exporting.isLocked();
