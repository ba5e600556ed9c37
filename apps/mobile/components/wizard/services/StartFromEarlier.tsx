import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { offerTodaysPrices } from '@/components/proposal/todays-prices';
import { Chip } from '@/components/ui/Chip';
import { useHasEarlierProposal } from '@/hooks/queries';
import { showSheet } from '@/lib/feedback/sheets';
import { currentProvider } from '@/stores/account';
import { findProposal } from '@/stores/proposals';
import { useWizard, useWizardState } from '@/stores/wizard';
import { EarlierProposals } from '../EarlierProposals';

export function StartFromEarlier() {
  const wizard = useWizard();
  const currency = useWizardState(({ offer }) => offer.currency);
  if (!useHasEarlierProposal(currency, wizard.id).data) return null;

  async function pickEarlier() {
    const id = await showSheet<string>({ title: t('wizard.earlierTitle'), tall: true }, (close) => (
      <EarlierProposals currency={currency} exceptId={wizard.id} onPick={close} />
    ));
    const earlier = id && (await findProposal(id));
    if (!earlier) return;
    const priced = await offerTodaysPrices(earlier.offer);
    if (!priced) return;
    wizard.dispatch({
      type: 'startFromEarlier',
      earlier: { ...priced, lines: priced.lines.map((line) => ({ ...line, id: randomUUID() })) },
      defaultTerms: currentProvider().defaultTerms,
    });
  }

  return <Chip icon="clock" label={t('wizard.fromEarlier')} style={styles.chip} onPress={pickEarlier} />;
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start' } });
