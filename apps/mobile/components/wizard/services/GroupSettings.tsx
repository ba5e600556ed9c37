import { groupAllowsNone, groupOf } from '@sales-proposal/core';
import { t } from 'i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useWizard, useWizardState } from '@/stores/wizard';

export function GroupSettings({ group }: { group: string }) {
  const { dispatch } = useWizard();
  const members = useWizardState(({ offer }) => offer.lines).filter((line) => groupOf(line) === group);
  const options = members.map(({ id, nameSnapshot }) => ({ value: id, label: nameSnapshot }));
  return (
    <>
      <ChoiceChips
        label={t('group.recommended')}
        options={[...options, { value: null, label: t('common.none') }]}
        value={members.find(({ recommended }) => recommended)?.id ?? null}
        onChange={(id) => dispatch({ type: 'recommend', group, id })}
      >
        <Text variant="small">{t('group.recommendedHint')}</Text>
      </ChoiceChips>
      <SwitchRow
        label={t('group.allowsNone')}
        value={groupAllowsNone(members, group)}
        onChange={(allowed) => dispatch({ type: 'allowNone', group, allowed })}
      />
    </>
  );
}
