import { joinParts, LIMITS, type Proposal } from '@sales-proposal/core';
import { t } from 'i18next';
import { Keyboard } from 'react-native';
import { TemplateChoice } from '@/components/templates/TemplateChoice';
import { Chip } from '@/components/ui/Chip';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { EMAIL_INPUT } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useRecentClients } from '@/hooks/queries';
import { useWizard, useWizardState } from '@/stores/wizard';
import { WizardField } from './WizardField';

function RecentClients() {
  const { id, pickClientOf } = useWizard();
  const { data = [] } = useRecentClients(
    useWizardState(({ offer }) => offer.clientName),
    id,
  );
  if (data.length === 0) return null;

  function pick(earlier: Proposal) {
    Keyboard.dismiss();
    return pickClientOf(earlier);
  }

  return (
    <Section title={t('wizard.recentClients')}>
      <ChipStrip>
        {data.map((earlier) => (
          <Chip
            key={earlier.id}
            icon="user"
            label={joinParts([earlier.offer.clientName, earlier.offer.clientCompany])}
            onPress={() => pick(earlier)}
          />
        ))}
      </ChipStrip>
    </Section>
  );
}

export function ClientStep() {
  const isSent = useWizardState((state) => state.isSent);
  return (
    <ScreenScroll>
      {isSent && <Notice icon="info" message={t('wizard.editingSent')} />}
      <TemplateChoice />
      <WizardField
        name="clientName"
        next="clientEmail"
        label={t('wizard.clientName')}
        limit={LIMITS.name}
        autoCapitalize="words"
      />
      <RecentClients />
      <WizardField
        name="clientEmail"
        next="clientPhone"
        label={t('common.email')}
        placeholder={t('common.optional')}
        {...EMAIL_INPUT}
      />
      <WizardField
        name="clientPhone"
        next="clientCompany"
        label={t('columns.clientPhone')}
        placeholder={t('common.optional')}
        inputMode="tel"
      />
      <WizardField
        name="clientCompany"
        label={t('columns.clientCompany')}
        placeholder={t('common.optional')}
        limit={LIMITS.name}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </ScreenScroll>
  );
}
