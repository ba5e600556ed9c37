import { useNavigation } from '@react-navigation/native';
import type { Proposal } from '@sales-proposal/core';
import { difference, differenceWith, isEqual } from 'es-toolkit';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import type { ScreenProps } from '@/app/routes';
import { confirm } from '@/components/sheets/confirm';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRivals } from '@/hooks/queries';
import { showSheet } from '@/lib/feedback/sheets';
import type { Rivals, Side } from '@/lib/proposals/rivals';
import type { Fields } from '@/lib/sync/change';
import { fieldName } from '@/lib/sync/field-words';
import { chooseVersion, wasOvertakenHere } from '@/stores/conflicts';
import { FieldValue } from './FieldValue';

/** What to keep, of the versions as they were shown. */
type Decision = { shown: Rivals; keep: Side | 'both' };

const BOOKKEEPING = ['duplicateOf', 'conflictsWith'];

const compared = ({ offer, breakdown }: Proposal, other: Proposal): Fields => ({
  total: breakdown.total,
  ...offer,
  lines: differenceWith(offer.lines, other.offer.lines, isEqual),
});

function Comparison({
  opened,
  here,
  onChoose,
}: {
  opened: Rivals;
  here: Side;
  onChoose: (decision: Decision) => void;
}) {
  // The other phone's edit may arrive after the sheet has opened.
  const rivals = useRivals(opened[here].id).data ?? opened;
  const there = here === 'copy' ? 'original' : 'copy';
  const [own, other] = [compared(rivals[here], rivals[there]), compared(rivals[there], rivals[here])];
  const names = difference(Object.keys(own), BOOKKEEPING).filter(
    (name) => name === 'total' || !isEqual(own[name], other[name]),
  );
  const { currency } = rivals.original.offer;
  const canKeep = (side: Side) => side === 'original' || rivals.canTakeCopy;

  async function keepOnly(side: Side) {
    const question = {
      title: t('conflict.dropTitle'),
      text: t('conflict.dropText'),
      yes: t('conflict.dropYes'),
    };
    if (await confirm({ ...question, destructive: true })) onChoose({ shown: rivals, keep: side });
  }

  return (
    <>
      {names.map((name) => (
        <Column key={name} gap={4}>
          <Text variant="label">{fieldName(name)}</Text>
          <Card>
            <FieldValue caption={t('conflict.thisVersion')} value={own[name]} {...{ name, currency }} />
            <FieldValue caption={t('conflict.otherVersion')} value={other[name]} {...{ name, currency }} />
          </Card>
        </Column>
      ))}
      {canKeep(here) && <PillButton label={t('conflict.keepThis')} onPress={() => keepOnly(here)} />}
      {canKeep(there) && (
        <PillButton kind="quiet" label={t('conflict.keepOther')} onPress={() => keepOnly(there)} />
      )}
      <PillButton
        kind="quiet"
        label={t('conflict.keepBoth')}
        onPress={() => onChoose({ shown: rivals, keep: 'both' })}
      />
    </>
  );
}

/** Marks and links the two versions of a proposal until the provider has chosen. It belongs on the proposal's screen. */
export function TwoVersions({ id }: { id: string }) {
  const navigation = useNavigation<ScreenProps<'Detail'>['navigation']>();
  const { data: rivals, isPlaceholderData } = useRivals(id);
  const wasAlone = useRef(false);

  // If this phone's edit has just become the copy, the screen goes with it, so that the next tap shares what it showed.
  useEffect(() => {
    if (isPlaceholderData || rivals === undefined) return;
    if (wasAlone.current && rivals?.original.id === id && wasOvertakenHere(id))
      navigation.setParams({ id: rivals.copy.id });
    wasAlone.current = rivals === null;
  }, [id, isPlaceholderData, navigation, rivals]);

  if (!rivals || isPlaceholderData) return null;
  const [here, other] =
    rivals.copy.id === id ? (['copy', rivals.original] as const) : (['original', rivals.copy] as const);

  async function compare(opened: Rivals) {
    const decision = await showSheet<Decision>({ title: t('conflict.versionsTitle') }, (close) => (
      <Comparison opened={opened} here={here} onChoose={close} />
    ));
    const keptId = decision && (await chooseVersion(decision.shown, decision.keep));
    if (keptId) navigation.setParams({ id: keptId });
  }

  return (
    <Notice kind="warning" icon="git-branch" message={t('conflict.twoVersions')}>
      <Chip label={t('conflict.openOther')} onPress={() => navigation.setParams({ id: other.id })} />
      <Chip label={t('conflict.compare')} onPress={() => compare(rivals)} />
    </Notice>
  );
}
