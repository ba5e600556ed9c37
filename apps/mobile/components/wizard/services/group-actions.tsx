import { groupOf, type Line } from '@sales-proposal/core';
import { t } from 'i18next';
import { showMenu } from '@/components/sheets/menu';
import { PillButton } from '@/components/ui/PillButton';
import { showSheet } from '@/lib/feedback/sheets';
import { groupNames, PLAIN_OFFERINGS } from '@/lib/proposals/lines';
import { type Wizard, WizardContext } from '@/stores/wizard';
import { GroupSettings } from './GroupSettings';
import { NameSheet } from './NameSheet';
import { offerIn } from './selectors';

export async function startGroup(wizard: Wizard, lineId: string, suggestion: string) {
  const name = await showSheet<string>({ title: t('line.newGroup') }, (close) => (
    <NameSheet
      label={t('line.groupName')}
      hint={t('line.groupNameHint')}
      submitLabel={t('line.createGroup')}
      suggestion={suggestion}
      onType={(typed) => wizard.keepSheetText({ kind: 'group', lineId, name: typed })}
      onSave={close}
    />
  ));
  if (name) wizard.dispatch({ type: 'joinGroup', id: lineId, name });
  wizard.keepSheetText(null);
}

const editGroup = (wizard: Wizard, group: string) =>
  showSheet({ title: group, titleIsTyped: true }, (close) => (
    <WizardContext value={wizard}>
      <GroupSettings group={group} />
      <PillButton label={t('common.done')} onPress={() => close()} />
    </WizardContext>
  ));

/** Puts one line in a group, or takes it out. */
export function chooseGroup(wizard: Wizard, line: Line) {
  const { dispatch } = wizard;
  const { lines, locale } = offerIn(wizard);
  const [groups, group] = [groupNames(lines), groupOf(line)];
  const suggestion = groups.length === 0 ? t('line.package', { lng: locale }) : '';

  return showMenu({ title: line.nameSnapshot, titleIsTyped: true }, [
    group !== null && { icon: 'star', label: t('group.settings'), onPress: () => editGroup(wizard, group) },
    group !== null &&
      !line.preselected && {
        icon: 'flag',
        label: t('line.makeDefault'),
        onPress: () => dispatch({ type: 'makeGroupDefault', line }),
      },
    ...groups.map((name) => ({
      label: t('offer.group', { name }),
      detail: t('offer.groupHint'),
      selected: name === group,
      onPress: () => dispatch({ type: 'joinGroup', id: line.id, name }),
    })),
    ...PLAIN_OFFERINGS.map(
      (as) =>
        group !== null && {
          label: t(`offer.${as}`),
          detail: t(`offer.${as}Hint`),
          selected: false,
          onPress: () => dispatch({ type: 'offerLines', ids: [line.id], as }),
        },
    ),
    {
      icon: 'plus',
      label: t('line.newGroup'),
      detail: t('line.newGroupHint'),
      onPress: () => startGroup(wizard, line.id, suggestion),
    },
  ]);
}
