import { formatDate, type LedgerRow, ledgerRows, paymentRows } from '@sales-proposal/core';
import { t } from 'i18next';
import { useEffect } from 'react';
import { openSetting } from '@/components/pricing/open-setting';
import { SettingRow } from '@/components/pricing/SettingRow';
import { RowsCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useSheets } from '@/lib/feedback/sheets';
import { currentLocale } from '@/lib/i18n';
import { type Setting, settingOf } from '@/lib/proposals/wizard-steps';
import { useWizard, useWizardState } from '@/stores/wizard';

const PRICE_SETTINGS: [Setting, LedgerRow['kind']][] = [
  ['discount', 'discount'],
  ['service', 'service'],
  ['tax', 'tax'],
  ['withholdings', 'withheld'],
];

/** The price and the payments, in which each row opens its own setting. */
export function ReviewLedger() {
  const wizard = useWizard();
  const offer = useWizardState((state) => state.offer);
  const breakdown = useWizardState((state) => state.breakdown);
  const mistyped = useWizardState(({ typing }) => typing.mistyped);

  // Finishing stops at a mistyped field, and these stand in sheets.
  const focus = useWizardState((state) => state.focus);
  useEffect(() => {
    const setting = focus && settingOf(focus.field);
    if (setting && useSheets.getState().stack.length === 0) void openSetting(wizard, setting);
  }, [wizard, focus]);

  function rowsOf(setting: Setting, used: { label: string; detail?: string | null; value: string }[]) {
    const slip = Object.entries(mistyped).find(([path]) => settingOf(path) === setting)?.[1];
    const error = slip && (slip.text ? `${slip.text}: ${slip.message}` : slip.message);
    const rows =
      used.length > 0
        ? used
        : [{ label: t(setting === 'payments' ? 'pricing.addPayments' : `pricing.${setting}`) }];
    return rows.map((row, index) => (
      <SettingRow
        key={setting + index}
        {...row}
        error={index === rows.length - 1 ? error : undefined}
        onPress={() => openSetting(wizard, setting)}
      />
    ));
  }

  const ledger = ledgerRows(offer, breakdown, currentLocale());
  const ofKind = (wanted: LedgerRow['kind']) =>
    ledger
      .filter(({ kind }) => kind === wanted)
      .map(({ label, note, value }) => ({ label, detail: note, value }));
  const payments = paymentRows(offer, breakdown, currentLocale(), formatDate);
  return (
    <>
      <Section title={t('pricing.price')}>
        <RowsCard>
          {ofKind('subtotal').map((row) => (
            <SettingRow key={row.label} {...row} />
          ))}
          {PRICE_SETTINGS.flatMap(([setting, kind]) => rowsOf(setting, ofKind(kind)))}
        </RowsCard>
      </Section>
      <Section title={t('pricing.payments')}>
        <RowsCard>
          {rowsOf(
            'payments',
            payments.map(({ label, when, value }) => ({ label, detail: when, value })),
          )}
        </RowsCard>
      </Section>
    </>
  );
}
