import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import {
  changeByRate,
  exceedsPriceLimit,
  formatPriceChange,
  isZero,
  parsePercent,
  type Service,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { Suffix } from '@/components/ui/FormField';
import { LedgerLine } from '@/components/ui/LedgerLine';
import { PillButton } from '@/components/ui/PillButton';
import { problemText } from '@/lib/i18n';
import { useProvider } from '@/stores/account';

export function RepriceSheet({
  services,
  onApply,
}: {
  services: Service[];
  onApply: (repriced: Service[]) => void;
}) {
  const { currency } = useProvider();
  const [lower, setLower] = useState(false);
  const [percent, setPercent] = useState('');

  const parsed = parsePercent(percent);
  const rate = parsed.problem ? null : parsed.rate;
  const repriced = services.map((service) => ({
    ...service,
    was: service.unitPrice,
    unitPrice: changeByRate(service.unitPrice, `${lower ? '-' : ''}${rate ?? 0}`, currency),
  }));
  const problem =
    parsed.problem ??
    (repriced.some(({ unitPrice }) => exceedsPriceLimit(unitPrice)) ? 'price_too_large' : undefined);
  const directions = [
    { value: false, label: t('catalogue.raise') },
    { value: true, label: t('catalogue.lower') },
  ];

  return (
    <>
      <ChoiceChips
        label={t('catalogue.count', { count: services.length })}
        options={directions}
        value={lower}
        onChange={setLower}
      >
        <Field
          hideLabel
          label={t('catalogue.percentage')}
          placeholder={t('catalogue.percentage')}
          inputMode="decimal"
          value={percent}
          onChangeText={setPercent}
          error={problem && problemText(problem)}
          trailing={<Suffix text="%" />}
        />
      </ChoiceChips>
      <PillButton
        label={t('catalogue.applyPrices', { count: services.length })}
        disabled={Boolean(problem) || isZero(rate)}
        onPress={() => onApply(repriced)}
      />
      <BottomSheetFlatList
        data={repriced}
        focusable
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <LedgerLine label={item.name} value={formatPriceChange(item.was, item.unitPrice, currency)} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: 12, paddingVertical: 12 } });
