import {
  type Breakdown,
  formatMoney,
  formatShare,
  type Line,
  marginOf,
  type Offer,
} from '@sales-proposal/core';
import { t } from 'i18next';

/** The margin in words, for the provider's eyes only. Null where no chosen line has a cost. */
export function describeMargin(offer: Offer, breakdown: Breakdown<Line>) {
  const margin = marginOf(offer, breakdown);
  if (!margin) return null;
  const { share, isLoss, uncosted } = margin;
  const figures = t(isLoss ? 'pricing.lossFigures' : 'pricing.profitFigures', {
    profit: formatMoney(margin.profit.replace('-', ''), offer.currency),
    cost: formatMoney(margin.cost, offer.currency),
  });
  return {
    tone: isLoss ? ('error' as const) : ('authorised' as const),
    headline: isLoss ? t('pricing.belowCost') : t('pricing.margin', { share: formatShare(share ?? 0) }),
    detail: uncosted > 0 ? `${figures} ${t('pricing.uncosted', { count: uncosted })}` : figures,
  };
}
