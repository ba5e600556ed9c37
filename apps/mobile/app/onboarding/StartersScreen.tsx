import { zodResolver } from '@hookform/resolvers/zod';
import { fold } from '@sales-proposal/core';
import { pick, uniq } from 'es-toolkit';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { RowsCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { PriceField } from '@/components/ui/FormField';
import { TopBar } from '@/components/ui/Headers';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { starterServices, type Trade, TRADES } from '@/lib/catalogue/starters';
import { toast } from '@/lib/feedback/toasts';
import { toggled } from '@/lib/toggled';
import { typedPrice } from '@/lib/typed-fields';
import { useProvider } from '@/stores/account';
import { addServices, useServices } from '@/stores/catalogue';
import { addStarterTemplates } from '@/stores/templates';

export function StartersScreen() {
  const { currency, locale } = useProvider();
  const owned = new Set(useServices().map((service) => fold(service.name)));
  const [trade, setTrade] = useState<Trade | null>(null);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const leave = useLeaveGuard(ticked.size > 0);

  // Clients read these names, so they are in the page's language.
  const starters = starterServices(locale);
  const chosen = starters.filter(({ key }) => ticked.has(key));
  const shown = starters.filter(
    (starter) => ticked.has(starter.key) || (starter.trade === trade && !owned.has(fold(starter.name))),
  );
  const prices = z.object(Object.fromEntries(chosen.map(({ key }) => [key, typedPrice(currency)])));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(prices),
    defaultValues: Object.fromEntries(starters.map(({ key }) => [key, ''])),
  });

  const add = handleSubmit(async (typed) => {
    await addServices(
      chosen.map((starter) => ({
        ...pick(starter, ['name', 'description', 'unitLabel', 'category', 'perHeads']),
        unitPrice: typed[starter.key] ?? '',
        defaultSelected: true,
      })),
    );
    await addStarterTemplates(uniq(chosen.map((starter) => starter.trade)));
    toast(t('starters.added', { count: chosen.length }));
    leave();
  });

  return (
    <Screen
      footer={
        <PillButton
          label={chosen.length > 0 ? t('starters.add', { count: chosen.length }) : t('common.add')}
          disabled={chosen.length === 0}
          onPress={add}
        />
      }
    >
      <TopBar title={t('starters.title')} />
      <ScreenScroll>
        <ChoiceChips
          label={t('starters.trade')}
          options={TRADES.map((value) => ({ value, label: t(`trades.${value}`) }))}
          value={trade}
          onChange={setTrade}
        />
        <Text tone="secondary">
          {t(!trade ? 'starters.pickTrade' : shown.length > 0 ? 'starters.tick' : 'starters.allOwned')}
        </Text>
        {shown.length > 0 && (
          <RowsCard>
            {shown.map(({ key, name, description, unitLabel }) => (
              <Column key={key} style={ticked.has(key) && styles.priced}>
                <ListRow
                  title={name}
                  detail={description}
                  checked={ticked.has(key)}
                  haptic="select"
                  onPress={() => setTicked(toggled(ticked, key))}
                />
                {ticked.has(key) && (
                  <PriceField
                    autoFocus
                    control={control}
                    name={key}
                    currency={currency}
                    label={`${t('service.price')} ${unitLabel}`}
                    aria-label={t('common.priceOf', { name })}
                  />
                )}
              </Column>
            ))}
          </RowsCard>
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ priced: { paddingBottom: 14 } });
