import { chosenLines, formatDate, joinParts, type Locale } from '@sales-proposal/core';
import { t } from 'i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { changeCurrency, describeCurrency, describeExchange } from '@/components/pricing/CurrencySheet';
import { showMenu } from '@/components/sheets/menu';
import { saveAsTemplate } from '@/components/templates/template-sheets';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { LANGUAGES } from '@/constants/languages';
import { LIGHT, RADIUS } from '@/constants/theme';
import { toast } from '@/lib/feedback/toasts';
import { currentLocale, problemText } from '@/lib/i18n';
import { STEPS } from '@/lib/proposals/wizard-steps';
import { useProvider } from '@/stores/account';
import { useWizard, useWizardState } from '@/stores/wizard';
import { EventDateWarning } from './EventDateWarning';
import { PagePreview } from './PagePreview';
import { PerPersonWarning } from './review/PerPersonWarning';
import { ReviewChanges } from './review/ReviewChanges';
import { ReviewHero } from './review/ReviewHero';
import { ReviewLedger } from './review/ReviewLedger';
import { USUAL_LABELS } from './services/HeadcountSheet';

const chevron = <Icon name="chevron-right" size={16} tone="secondary" />;

/** The client's page in miniature, in the brand's colours. */
function PageThumbnail() {
  const { primaryColor, accentColor } = useProvider();
  return (
    <View style={[styles.thumbnail, { backgroundColor: primaryColor }]}>
      <View style={styles.paper}>
        <View style={[styles.button, { backgroundColor: accentColor }]} />
      </View>
    </View>
  );
}

function PageSettings() {
  const wizard = useWizard();
  const { currency, exchange, locale, headcount } = useWizardState(({ offer }) => offer);
  const isFixed = useWizardState(({ isSent, offer }) => isSent || (offer.replaces ?? offer.amends) !== null);

  function setLanguage(next: Locale) {
    wizard.dispatch({ type: 'setDetails', details: { locale: next } });
    // A label of ours follows the page's language. One that the provider typed stays.
    const usual = USUAL_LABELS.find((name) => t(`headcount.${name}`, { lng: locale }) === headcount?.label);
    if (headcount && usual)
      wizard.dispatch({
        type: 'setHeadcount',
        headcount: { ...headcount, label: t(`headcount.${usual}`, { lng: next }) },
      });
  }

  const chooseLanguage = () =>
    showMenu(
      { title: t('common.pageLanguage') },
      LANGUAGES.map(({ value, label }) => ({
        label,
        selected: value === locale,
        onPress: () => setLanguage(value),
      })),
    );
  return (
    <RowsCard>
      <ListRow
        title={t('brand.currency')}
        detail={joinParts([describeCurrency(currency), exchange && describeExchange(exchange)])}
        trailing={isFixed ? <Icon name="lock" size={16} tone="secondary" /> : chevron}
        onPress={() =>
          isFixed ? toast(problemText('currency_fixed'), { kind: 'info' }) : changeCurrency(wizard)
        }
      />
      <ListRow
        title={t('common.pageLanguage')}
        detail={LANGUAGES.find(({ value }) => value === locale)?.label}
        trailing={chevron}
        onPress={chooseLanguage}
      />
    </RowsCard>
  );
}

function EarlierSteps() {
  const { goTo } = useWizard();
  const offer = useWizardState((state) => state.offer);
  const chosen = useWizardState(({ breakdown }) => chosenLines(breakdown.lines).length);
  const date = (day: string | null) => day && formatDate(day, currentLocale(), 'medium');
  const summaries = {
    client: [offer.clientName, offer.clientCompany, offer.clientEmail, offer.clientPhone],
    project: [
      offer.title,
      date(offer.eventDate),
      offer.location,
      t('proposal.validUntil', { date: date(offer.validUntil) }),
    ],
    services: [t('wizard.lineCount', { count: offer.lines.length, chosen })],
  };
  return (
    <RowsCard>
      {(['client', 'project', 'services'] as const).map((step) => (
        <ListRow
          key={step}
          title={t(`wizard.${step}`)}
          detail={joinParts(summaries[step])}
          trailing={<Icon name="edit-2" size={16} />}
          onPress={() => goTo(STEPS.indexOf(step))}
        />
      ))}
      <ListRow
        title={t('templates.save')}
        trailing={<Icon name="bookmark" size={16} />}
        onPress={() => saveAsTemplate(offer)}
      />
    </RowsCard>
  );
}

export function ReviewStep() {
  const { store } = useWizard();
  const { height } = useWindowDimensions();
  return (
    <ScreenScroll>
      <EventDateWarning onlyIfPassed />
      <PerPersonWarning />
      <ReviewHero />
      <ReviewChanges />
      <RowsCard>
        <ListRow
          title={t('review.seePage')}
          detail={t('review.seePageHint')}
          leading={<PageThumbnail />}
          trailing={<Icon name="maximize-2" size={16} />}
          onPress={() => store.setState({ isPreviewing: true, focus: null })}
        />
      </RowsCard>
      <ReviewLedger />
      <AfterFirstFrame>
        <PageSettings />
        <Section title={t('wizard.preview')}>
          <PagePreview style={{ height: height * 0.54 }} />
        </Section>
        <EarlierSteps />
      </AfterFirstFrame>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: RADIUS.control, paddingHorizontal: 8, paddingTop: 18 },
  paper: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: 5,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: LIGHT.card,
  },
  button: { height: 6, borderRadius: 3 },
});
