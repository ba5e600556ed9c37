import { formatMoney } from '@sales-proposal/core';
import { t } from 'i18next';
import { SheetForm, useUnsaved } from '@/components/sheets/SheetForm';
import { Hairline } from '@/components/ui/Card';
import { LedgerLine } from '@/components/ui/LedgerLine';
import { PillButton } from '@/components/ui/PillButton';
import { Column } from '@/components/ui/Stack';
import { showSheet } from '@/lib/feedback/sheets';
import { type Setting, settingOf } from '@/lib/proposals/wizard-steps';
import { useWizard, useWizardState, type Wizard, WizardContext } from '@/stores/wizard';
import { ServiceChargeSheet, TaxSheet } from './ChargeSheets';
import { DiscountSheet } from './DiscountSheet';
import { PaymentsSheet } from './PaymentsSheet';
import { WithholdingsSheet } from './WithholdingsSheet';

const SHEETS = {
  discount: { Fields: DiscountSheet, tall: false },
  service: { Fields: ServiceChargeSheet, tall: false },
  tax: { Fields: TaxSheet, tall: false },
  withholdings: { Fields: WithholdingsSheet, tall: true },
  payments: { Fields: PaymentsSheet, tall: true },
} satisfies Record<Setting, unknown>;

/** What this setting comes to, and the total that follows, as they are typed. */
function Outcome({ setting }: { setting: Exclude<Setting, 'payments'> }) {
  const { currency } = useWizardState(({ offer }) => offer);
  const breakdown = useWizardState((state) => state.breakdown);
  const amount = breakdown[setting === 'withholdings' ? 'withheld' : setting];
  return (
    <Column gap={10} aria-live="polite">
      <Hairline />
      <LedgerLine tone="secondary" label={t(`pricing.${setting}`)} value={formatMoney(amount, currency)} />
      <LedgerLine strong label={t('proposal.total')} value={formatMoney(breakdown.total, currency)} />
    </Column>
  );
}

function SettingForm({ setting, onDone }: { setting: Setting; onDone: () => void }) {
  const { isClearOf } = useWizard();
  const { Fields, tall } = SHEETS[setting];
  // A proposal keeps mistyped text when the sheet closes. A brand's defaults, which have no lines, do not.
  const isProposal = useWizardState(({ offer }) => offer.lines.length > 0);
  const wouldLoseText = useWizardState(
    ({ typing }) => !isProposal && Object.keys(typing.mistyped).length > 0,
  );
  useUnsaved(wouldLoseText);
  const finish = () => isClearOf((field) => settingOf(field) === setting) && onDone();

  const content = (
    <>
      <Fields />
      {isProposal && setting !== 'payments' && <Outcome setting={setting} />}
    </>
  );
  return tall ? (
    <SheetForm hasChanges={wouldLoseText} submitLabel={t('common.done')} onSubmit={finish}>
      {content}
    </SheetForm>
  ) : (
    <>
      {content}
      <PillButton label={t('common.done')} onPress={finish} />
    </>
  );
}

/** Opens a pricing option's sheet. Like the rest of the wizard, it saves as it is typed. */
export const openSetting = (wizard: Wizard, setting: Setting) =>
  showSheet({ title: t(`pricing.${setting}`), tall: SHEETS[setting].tall }, (close) => (
    <WizardContext value={wizard}>
      <SettingForm setting={setting} onDone={() => close()} />
    </WizardContext>
  ));
