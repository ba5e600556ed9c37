import { PLAIN_KINDS } from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';
import type { Entry, Fields } from '@/lib/sync/change';
import { fieldName } from '@/lib/sync/field-words';
import { useAccount, useProvider } from '@/stores/account';
import { chooseFields } from '@/stores/conflicts';
import { FieldValue } from './FieldValue';

/** The brand or plain record that an entry is about, as it stands without that entry. */
export const useShownRecord = ({ change: { kind, id } }: Entry): Fields | undefined =>
  useAccount((account) => {
    if (kind === 'proposal' || kind === 'mark') return undefined;
    if (kind === 'provider') return account.provider ?? undefined;
    return account[PLAIN_KINDS[kind].plural].find((record) => record.id === id);
  });

/** Both values of each field that two devices changed. The other device's stands until the provider says otherwise. */
export function FieldChoices({ entry, own, shown }: { entry: Entry; own: Fields; shown: Fields }) {
  const { currency } = useProvider();
  const [chosen, setChosen] = useState<Record<string, boolean>>({});
  const names = Object.keys(own);

  const option = (name: string, isOwn: boolean) => {
    const checked = (chosen[name] ?? false) === isOwn;
    return (
      <Touchable
        role="radio"
        aria-checked={checked}
        haptic="select"
        style={styles.option}
        onPress={() => setChosen({ ...chosen, [name]: isOwn })}
      >
        <Tick checked={checked} />
        <FieldValue
          caption={t(isOwn ? 'conflict.here' : 'conflict.there')}
          value={(isOwn ? own : shown)[name]}
          {...{ name, currency }}
        />
      </Touchable>
    );
  };

  const keep = () =>
    chooseFields(
      entry,
      names.filter((name) => chosen[name]),
      shown,
    );

  return (
    <Column gap={8}>
      <Text variant="small">{t('conflict.choose')}</Text>
      {names.map((name) => (
        <Column key={name} gap={4} role="radiogroup" aria-label={fieldName(name)}>
          <Text variant="control">{fieldName(name)}</Text>
          <RowsCard>
            {option(name, true)}
            {option(name, false)}
          </RowsCard>
        </Column>
      ))}
      <Row>
        <Chip icon="check" label={t('conflict.keepChosen')} onPress={keep} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 10 },
});
