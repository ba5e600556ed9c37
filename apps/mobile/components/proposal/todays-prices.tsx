import { formatPriceChange, type Offer } from '@sales-proposal/core';
import { t } from 'i18next';
import { confirm } from '@/components/sheets/confirm';
import { LedgerLine } from '@/components/ui/LedgerLine';
import { changeLine, outdatedPrices } from '@/lib/proposals/lines';
import { currentProvider, useAccount } from '@/stores/account';

/**
 * Where the catalogue's prices have moved on, asks which to use, and gives the offer with the answer applied.
 * Gives nothing if the question was closed.
 */
export async function offerTodaysPrices(offer: Offer): Promise<Offer | undefined> {
  const { currency } = offer;
  const outdated =
    currency === currentProvider().currency
      ? outdatedPrices(offer.lines, useAccount.getState().services, currency)
      : [];
  if (outdated.length === 0) return offer;

  const update = await confirm({
    title: t('proposal.pricesTitle'),
    text: t('proposal.pricesText'),
    yes: t('proposal.pricesYes'),
    no: t('proposal.pricesNo'),
    details: outdated.map(({ line, today }) => (
      <LedgerLine
        key={line.id}
        label={line.nameSnapshot}
        value={formatPriceChange(line.unitPrice, today, currency)}
      />
    )),
  });
  if (update === undefined) return undefined;
  if (!update) return offer;
  return {
    ...offer,
    lines: outdated.reduce(
      (lines, { line, today }) => changeLine(lines, line.id, { unitPrice: today }),
      offer.lines,
    ),
  };
}
