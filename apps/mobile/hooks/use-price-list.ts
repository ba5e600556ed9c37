import { LIMITS, type PriceList, type PriceListQuery } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { carryOver, changeOf, NEW_REVIEW, type PlannedRow } from '@/lib/catalogue/import-plan';
import { describeError, needingConnection, UserFacingError } from '@/lib/describe-error';
import { problemText } from '@/lib/i18n';
import { fileSize, readFile } from '@/lib/platform/files';
import { push } from '@/lib/sync/push';
import { workspace } from '@/stores/account';
import { importServices } from '@/stores/imports';

/** A file, or pasted text. */
type Origin = { fileName: string; text?: undefined } | { fileName?: undefined; text: string };

export interface Source {
  origin: Origin;
  bytes: Uint8Array;
  /** The provider's answers and choices of columns. */
  query: PriceListQuery;
  list: PriceList;
}

const COUNTED_DIGITS = 6;

/** One import's ids share a random start and then count, so that they compress and are stored side by side. */
const freshIds = () => ({ stem: randomUUID().slice(0, -COUNTED_DIGITS), byRow: new Map<string, string>() });

/** Has the server read a price list, and then imports the rows that the provider takes. Nothing is stored before that. */
export function usePriceList() {
  const [source, setSource] = useState<Source | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [review, setReview] = useState(NEW_REVIEW);
  const [progress, setProgress] = useState<{ label: string; fraction: number } | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const isBusy = useRef(false);
  // A second try after a lost reply sends the same ids, and so adds no twins.
  const newIds = useRef(freshIds());

  async function run<Result>(label: string, work: (report: (fraction: number) => void) => Promise<Result>) {
    if (isBusy.current) return undefined;
    isBusy.current = true;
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
      isBusy.current = false;
      setProgress(null);
    }
  }

  const read = (origin: Origin, load: () => Uint8Array | Promise<Uint8Array>, query: PriceListQuery = {}) =>
    run(t('import.reading'), async (report) => {
      const bytes = await load();
      // The server reads prices in the brand's currency and tax, which may have changed on this phone.
      await push(workspace(), [workspace().providerId]);
      const list = await workspace().api.readPriceList(bytes, query, report);
      if (source && source.bytes !== bytes) {
        setReview(carryOver(review, source.list, list));
        newIds.current = freshIds();
      }
      setSource({ origin, bytes, query, list });
      setIsOpen(true);
    });

  function idFor({ key }: PlannedRow) {
    const { stem, byRow } = newIds.current;
    const id = byRow.get(key) ?? stem + byRow.size.toString(16).padStart(COUNTED_DIGITS, '0');
    byRow.set(key, id);
    return id;
  }

  return {
    source,
    /** False on the first step, from which the provider can come back to the same review. */
    isOpen,
    review,
    progress,
    failure,
    setReview,
    setIsOpen,
    remap: (query: PriceListQuery) => source && read(source.origin, () => source.bytes, query),
    readText: (text: string) =>
      source?.origin.text === text ? setIsOpen(true) : read({ text }, () => new TextEncoder().encode(text)),

    pickFile: async () => {
      // Any type is offered, since phones report CSV files under many. Android reads the file where it is.
      const [file] =
        (await getDocumentAsync({ base64: false, copyToCacheDirectory: Platform.OS !== 'android' })).assets ??
        [];
      if (!file) return;
      await read({ fileName: file.name }, async () => {
        if ((await fileSize(file.uri)) > LIMITS.priceListBytes)
          throw new UserFacingError(problemText('price_list_too_large'));
        return readFile(file.uri);
      });
    },

    importRows: (rows: PlannedRow[]) =>
      run(t('import.importing'), (report) =>
        importServices(
          rows.map((row) => changeOf(row, () => idFor(row))),
          report,
        ),
      ),
  };
}

export type PriceListImport = ReturnType<typeof usePriceList>;
