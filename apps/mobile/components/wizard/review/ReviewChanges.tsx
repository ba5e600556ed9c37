import {
  type CalendarDate,
  changesBetween,
  formatDate,
  initialSelection,
  LIMITS,
  type Offer,
  type OfferDifference,
  price,
  type Proposal,
  sameAmount,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { describeDifference } from '@/components/proposal/Versions';
import { Card, Hairline } from '@/components/ui/Card';
import { LedgerLine } from '@/components/ui/LedgerLine';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useProposal } from '@/hooks/queries';
import { currentLocale } from '@/lib/i18n';
import { useWizardState } from '@/stores/wizard';
import { WizardField } from '../WizardField';

/** Longer than this, the two values stand under the name and not beside it. */
const FITS_BESIDE = 28;

function rowOf({ kind, name, before, after }: OfferDifference) {
  if (kind === 'notesChanged' || kind === 'termsChanged')
    return { label: t(`changes.${kind}`), value: t('changes.detailsChanged') };
  const both = `${before} → ${after}`;
  if (kind === 'quantityChanged') return { label: name, detail: t('changes.quantity'), value: both };
  if (kind === 'priceChanged' || kind === 'fieldChanged')
    return both.length > FITS_BESIDE
      ? { label: name, detail: both, value: '' }
      : { label: name, value: both };
  return { label: name, value: t(`changes.${kind}`, { amount: after }) };
}

function ChangeList({ followed }: { followed: Proposal }) {
  const offer = useWizardState((state) => state.offer);
  const breakdown = useWizardState((state) => state.breakdown);
  // Compared as the client left it, so that their own choices are no change.
  const { offer: before, selection } = followed;
  const locale = currentLocale();
  const writeDate = (date: CalendarDate) => formatDate(date, locale, 'medium');
  const forProvider = (shown: Offer) => ({ offer: { ...shown, locale }, writeDate });
  const changes = changesBetween(
    { ...forProvider(before), selection, breakdown: price(before, selection) },
    { ...forProvider(offer), selection: initialSelection(offer), breakdown },
    {
      currency: t('brand.currency'),
      rates: t('changes.rates'),
      payments: t('pricing.payments'),
      title: t('columns.title'),
      client: t('columns.clientName'),
      eventDate: t('columns.eventDate'),
      location: t('changes.location'),
      validUntil: t('columns.validUntil'),
      none: t('changes.none'),
      headcountRange: t('changes.headcountRange'),
    },
  );
  const [from, to] = [followed.breakdown.total, breakdown.total];
  return (
    <Card>
      {changes.length === 0 && <Text tone="secondary">{t('deal.nothingChanged')}</Text>}
      {changes.map((change, index) => (
        <LedgerLine key={index} {...rowOf(change)} />
      ))}
      {!sameAmount(from, to) && (
        <>
          <Hairline />
          <LedgerLine label={t('proposal.total')} value={describeDifference(from, to, offer.currency)} />
        </>
      )}
    </Card>
  );
}

function ChangesSince({ id }: { id: string }) {
  const followed = useProposal(id).data;
  if (!followed) return null;
  return (
    <>
      <Section title={t('deal.changedSince', { version: followed.version })}>
        <ChangeList followed={followed} />
      </Section>
      <WizardField name="versionNote" label={t('deal.note')} limit={LIMITS.message} multiline />
    </>
  );
}

/** What a revision or an amendment changes, with room for a note to the client. */
export function ReviewChanges() {
  const id = useWizardState(({ offer }) => offer.amends ?? offer.replaces);
  return id && <ChangesSince id={id} />;
}
