import { type ImportedService, LIMITS, type PriceList, type PriceListQuery } from '@sales-proposal/core';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { describeError, needingConnection, UserFacingError } from '@/lib/describe-error';
import { problemText } from '@/lib/i18n';
import { logged } from '@/lib/log';
import { fileSize, readFile } from '@/lib/platform/files';
import { pull } from '@/lib/sync/pull';
import { push } from '@/lib/sync/push';
import { workspace } from '@/stores/account';

/** Has the server read a price list, and then imports the rows that the provider takes. Nothing is stored before that. */
export function usePriceList() {
  const { t } = useTranslation();
  const [source, setSource] = useState<{ bytes: Uint8Array; list: PriceList } | null>(null);
  const [progress, setProgress] = useState<{ label: string; fraction: number } | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  async function run<Result>(label: string, work: (report: (fraction: number) => void) => Promise<Result>) {
    setFailure(null);
    setProgress({ label, fraction: 0 });
    try {
      return await needingConnection(
        t('import.connect'),
        work((fraction) => setProgress({ label, fraction })),
      );
    } catch (error) {
      setFailure(describeError(error));
      return undefined;
    } finally {
      setProgress(null);
    }
  }

  const read = (load: () => Uint8Array | Promise<Uint8Array>, query: PriceListQuery = {}) =>
    run(t('import.reading'), async (report) => {
      const bytes = await load();
      // The server reads prices in the brand's currency, which may have changed on this phone.
      await push(workspace(), [workspace().providerId]);
      setSource({ bytes, list: await workspace().api.readPriceList(bytes, query, report) });
    });

  return {
    list: source?.list ?? null,
    progress,
    failure,
    readText: (text: string) => read(() => new TextEncoder().encode(text)),
    remap: (query: PriceListQuery) => source && read(() => source.bytes, query),
    startOver: () => setSource(null),

    pickFile: async () => {
      // Any type is offered, since phones report CSV files under many. Android reads the file where it is.
      const [file] =
        (await getDocumentAsync({ base64: false, copyToCacheDirectory: Platform.OS !== 'android' })).assets ??
        [];
      if (!file) return;
      await read(async () => {
        if ((await fileSize(file.uri)) > LIMITS.priceListBytes)
          throw new UserFacingError(problemText('price_list_too_large'));
        return readFile(file.uri);
      });
    },

    importServices: (services: ImportedService[]) =>
      run(t('import.importing'), async (report) => {
        // Services added offline go first, so that the import updates them instead of adding twins.
        await push(workspace());
        const result = await workspace().api.importServices(services, (fraction) => report(fraction / 2));
        // The import has happened by now. If the connection drops here, the next sync brings the rest.
        await pull(workspace(), ({ done, total }) => report((1 + done / total) / 2)).catch(
          logged('Reading imported services'),
        );
        return result;
      }),
  };
}

export type PriceListImport = ReturnType<typeof usePriceList>;
