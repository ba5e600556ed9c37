import { chosenLines, formatDate, parsePercent, type Rate } from '@sales-proposal/core';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Ledger } from '@/components/proposal/Ledger';
import { RowsCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PercentChoice, TAX_PRESETS } from '@/components/ui/PercentChoice';
import { ScreenHead, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { LANGUAGES } from '@/constants/languages';
import { currentLocale, problemText } from '@/lib/i18n';
import type { RateField } from '@/lib/proposals/offer-actions';
import { STEPS } from '@/lib/proposals/wizard-steps';
import { percentText } from '@/lib/typed-fields';
import { useWizard, useWizardState } from '@/stores/wizard';
import { EventDateWarning } from './EventDateWarning';
import { PagePreview } from './PagePreview';
import { type Reading, useTypedValue } from './use-typed-value';

const PRESETS = { discountRate: ['5', '10', '15'], depositRate: ['30', '50'], taxRate: TAX_PRESETS };

function readRate(text: string): Reading<Rate | null> {
  const parsed = parsePercent(text);
  return parsed.problem ? { message: problemText(parsed.problem) } : { value: parsed.rate };
}

function RateChoice({ field, label }: { field: RateField; label: string }) {
  const { input, enter } = useTypedValue({
    path: field,
    value: useWizardState(({ offer }) => offer[field]),
    show: percentText,
    read: readRate,
    set: (rate) => ({ type: 'setRate', field, rate }),
  });
  return (
    <PercentChoice
      {...input}
      label={label}
      presets={PRESETS[field]}
      onChange={input.onChangeText}
      onChoose={enter}
    />
  );
}

export function ReviewStep() {
  const { t } = useTranslation();
  const { goTo, dispatch } = useWizard();
  const offer = useWizardState((state) => state.offer);
  const breakdown = useWizardState((state) => state.breakdown);
  // They stand below the fold, so the step appears without waiting for them.
  const ledgerLines = useDeferredValue(breakdown.lines, []);
  const [enlarged, setEnlarged] = useState(false);
  const { height } = useWindowDimensions();

  const resize = (
    <IconButton
      kind="bare"
      icon={enlarged ? 'minimize-2' : 'maximize-2'}
      label={t(enlarged ? 'wizard.shrink' : 'wizard.enlarge')}
      onPress={() => setEnlarged(!enlarged)}
    />
  );
  if (enlarged) {
    return (
      <>
        <ScreenHead>
          <Section title={t('wizard.preview')} aside={resize} />
        </ScreenHead>
        <PagePreview style={styles.enlarged} />
      </>
    );
  }

  const date = (day: string | null) => day && formatDate(day, currentLocale(), 'medium');
  const summaries = {
    client: [offer.clientName, offer.clientCompany, offer.clientEmail, offer.clientPhone],
    project: [
      offer.title,
      date(offer.eventDate),
      offer.location,
      t('proposal.validUntil', { date: date(offer.validUntil) }),
    ],
    services: [
      t('wizard.lineCount', { count: offer.lines.length, chosen: chosenLines(breakdown.lines).length }),
    ],
  };

  return (
    <ScreenScroll>
      <EventDateWarning onlyIfPassed />
      <Section title={t('wizard.preview')} aside={resize}>
        <PagePreview style={{ height: height * 0.54 }} />
      </Section>
      <RateChoice field="discountRate" label={t('columns.discount')} />
      <RateChoice field="depositRate" label={t('wizard.deposit')} />
      <RateChoice field="taxRate" label={offer.taxLabel} />
      <ChoiceChips
        label={t('common.pageLanguage')}
        options={LANGUAGES}
        value={offer.locale}
        onChange={(locale) => dispatch({ type: 'setDetails', details: { locale } })}
      />
      <Ledger offer={offer} breakdown={{ ...breakdown, lines: ledgerLines }} />
      <RowsCard>
        {(['client', 'project', 'services'] as const).map((step) => (
          <ListRow
            key={step}
            title={t(`wizard.${step}`)}
            detail={summaries[step].filter(Boolean).join(' · ')}
            trailing={<Icon name="edit-2" size={16} />}
            onPress={() => goTo(STEPS.indexOf(step))}
          />
        ))}
      </RowsCard>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ enlarged: { flex: 1, borderRadius: 0, borderWidth: 0 } });
