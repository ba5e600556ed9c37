import {
  atTodaysPrices,
  formatPriceChange,
  listedPriceOf,
  type Offer,
  sameAmount,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { confirm } from '@/components/sheets/confirm';
import { LedgerLine } from '@/components/ui/LedgerLine';
import { Notice } from '@/components/ui/Notice';
import { discountFits } from '@/lib/proposals/pricing-actions';
import { currentCatalogue } from '@/stores/catalogue';

/**
 * Where the catalogue's prices have moved on, asks which to use, and gives the offer with the answer applied.
 * Gives nothing if the question was closed.
 */
export async function offerTodaysPrices(offer: Offer): Promise<Offer | undefined> {
  const today = atTodaysPrices(offer, currentCatalogue());
  const changes = offer.lines.flatMap((line, index) => {
    const [from, to] = [listedPriceOf(line), listedPriceOf(today.lines[index] ?? line)];
    return sameAmount(from, to) ? [] : { line, change: formatPriceChange(from, to, offer.currency) };
  });
  if (changes.length === 0) return offer;

  const keepsDiscount = discountFits(today);
  const update = await confirm({
    title: t('proposal.pricesTitle'),
    text: t('proposal.pricesText'),
    yes: t('proposal.pricesYes'),
    no: t('proposal.pricesNo'),
    details: (
      <>
        {changes.map(({ line, change }) => (
          <LedgerLine key={line.id} label={line.nameSnapshot} value={change} />
        ))}
        {!keepsDiscount && <Notice kind="warning" message={t('review.discountLeftOut')} />}
      </>
    ),
  });
  if (update === undefined) return undefined;
  if (!update) return offer;
  return keepsDiscount ? today : { ...today, discountAmount: null };
}
