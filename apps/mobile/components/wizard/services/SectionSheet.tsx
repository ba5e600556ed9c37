import { LIMITS } from '@sales-proposal/core';
import { t } from 'i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { Column } from '@/components/ui/Stack';
import { showSheet } from '@/lib/feedback/sheets';
import { soleGroupOf } from '@/lib/proposals/line-sections';
import { type Offering, offeringOf, PLAIN_OFFERINGS } from '@/lib/proposals/lines';
import { useWizard, useWizardState, type Wizard, WizardContext } from '@/stores/wizard';
import { GroupSettings } from './GroupSettings';
import { NameSheet } from './NameSheet';
import { reorderLines } from './OrderSheet';
import { offerIn, sectionNamed } from './selectors';

export async function renameSection(wizard: Wizard, section: string | null, suggestion = section ?? '') {
  const name = await showSheet<string>({ title: t('sections.section') }, (close) => (
    <NameSheet
      mayBeEmpty
      label={t('sections.name')}
      hint={t('sections.nameHint')}
      submitLabel={t('common.save')}
      suggestion={suggestion}
      onType={(typed) => wizard.keepSheetText({ kind: 'section', section, name: typed })}
      onSave={close}
    />
  ));
  const ids = sectionNamed(wizard.store.getState(), section)?.lines.map(({ line }) => line.id);
  if (name !== undefined && ids) wizard.dispatch({ type: 'nameSection', ids, name: name || null });
  wizard.keepSheetText(null);
}

type Next = () => unknown;

interface Props {
  name: string | null;
  /** The section's services that have no line yet. */
  rest: { count: number; add: Next };
  /** Closes the sheet, and then runs what it is given. */
  close: (next?: Next) => void;
}

function SectionSheet({ name, rest, close }: Props) {
  const wizard = useWizard();
  const section = useWizardState((state) => sectionNamed(state, name));
  if (!section) return null;
  const ids = section.lines.map(({ line }) => line.id);
  const group = soleGroupOf(section);
  const [shared = null, ...others] = new Set(section.lines.map(({ line }) => offeringOf(line)));
  const current = group ? 'group' : others.length === 0 && shared !== 'group' ? shared : null;

  function offerAs(as: Offering | null) {
    if (as === 'group' && !group)
      wizard.dispatch({
        type: 'groupLines',
        ids,
        name: name ?? t('line.package', { lng: offerIn(wizard).locale }),
      });
    else if (as && as !== 'group' && wizard.dispatch({ type: 'offerLines', ids, as })) close();
  }

  const action = (icon: IconName, title: string, next: Next) => (
    <ListRow title={title} leading={<Icon name={icon} size={20} />} onPress={() => close(next)} />
  );
  return (
    <>
      <ChoiceChips<Offering | null>
        label={t('sections.offered')}
        options={[
          ...PLAIN_OFFERINGS.map((value) => ({ value, label: t(`offer.${value}`) })),
          { value: 'group', label: t('sections.picksOne') },
        ]}
        value={current}
        onChange={offerAs}
      />
      {group && <GroupSettings group={group} />}
      <Column>
        {rest.count > 0 && rest.count <= LIMITS.lines && action('plus', t('sections.addAll'), rest.add)}
        {action('edit-2', t(name ? 'sections.rename' : 'sections.giveName'), () =>
          renameSection(wizard, name),
        )}
        {action('list', t('sections.reorder'), () => reorderLines(wizard))}
      </Column>
      {group && <PillButton label={t('common.done')} onPress={() => close()} />}
    </>
  );
}

/** "Edit all" */
export async function editSection(wizard: Wizard, name: string | null, rest: Props['rest']) {
  const next = await showSheet<Next>(
    { title: name ?? t('sections.editAll'), titleIsTyped: name !== null },
    (close) => (
      <WizardContext value={wizard}>
        <SectionSheet name={name} rest={rest} close={close} />
      </WizardContext>
    ),
  );
  await next?.();
}
