import { contentOf, LIMITS, LINE_DEFAULTS, type LineContent } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { offerTodaysPrices } from '@/components/proposal/todays-prices';
import { showMenu } from '@/components/sheets/menu';
import { showSheet } from '@/lib/feedback/sheets';
import { toast } from '@/lib/feedback/toasts';
import { problemText } from '@/lib/i18n';
import type { EditedLine } from '@/lib/proposals/line-form';
import {
  changeLine,
  flagsFor,
  groupNames,
  insertLine,
  joinGroup,
  makeGroupDefault,
  moveLine,
  offerOf,
  withoutLine,
} from '@/lib/proposals/lines';
import { addServices } from '@/stores/catalogue';
import { findProposal } from '@/stores/proposals';
import type { Wizard } from '@/stores/wizard';
import { EarlierProposals } from './EarlierProposals';
import { GroupSheet } from './GroupSheet';
import { LineSheet } from './LineSheet';

const contentIn = (wizard: Wizard) => wizard.store.getState().content;

async function saveToCatalogue(wizard: Wizard, line: LineContent) {
  const {
    nameSnapshot: name,
    descriptionSnapshot: description,
    preselected: defaultSelected,
    unitPrice,
    unitLabel,
    required,
    quantityFixed,
    minQuantity,
  } = line;
  const [serviceId] = await addServices([
    { name, description, defaultSelected, unitPrice, unitLabel, required, quantityFixed, minQuantity },
  ]);
  wizard.updateLines((lines) => changeLine(lines, line.id, { serviceId }));
}

/** Edits a line in a sheet. One that the proposal does not have yet is added at its end. */
export function editLine(
  wizard: Wizard,
  line: LineContent,
  { startAtPrice } = { startAtPrice: line.unitPrice === '' },
) {
  const { lines, currency } = contentIn(wizard);
  const isNew = !lines.some(({ id }) => id === line.id);
  if (isNew && lines.length >= LIMITS.lines) return toast(problemText('too_many_lines'), { kind: 'error' });

  void showSheet({ title: t(isNew ? 'line.new' : 'line.edit'), tall: true }, (close) => {
    async function save(edited: EditedLine) {
      if (
        !wizard.updateLines((current) =>
          isNew ? [...current, edited.line] : changeLine(current, line.id, edited.line),
        )
      )
        return;
      close();
      if (edited.toCatalogue) await saveToCatalogue(wizard, edited.line);
    }
    return <LineSheet line={line} currency={currency} startAtPrice={startAtPrice} onSave={save} />;
  });
}

export const addOneOffLine = (wizard: Wizard, name: string) =>
  editLine(wizard, {
    ...LINE_DEFAULTS,
    id: randomUUID(),
    nameSnapshot: name.trim(),
    unitPrice: '',
    preselected: true,
  });

export function removeLine(wizard: Wizard, line: LineContent) {
  const index = contentIn(wizard).lines.indexOf(line);
  wizard.updateLines((lines) => withoutLine(lines, line.id));
  // The service may have been ticked again since, and Undo must not leave it there twice.
  const others = (lines: LineContent[]) =>
    lines.filter(({ serviceId }) => !serviceId || serviceId !== line.serviceId);
  const restore = () => wizard.updateLines((lines) => insertLine(others(lines), line, index));
  toast(t('line.removed', { name: line.nameSnapshot }), {
    kind: 'info',
    action: { label: t('common.undo'), onPress: restore },
  });
}

export function openLineMenu(wizard: Wizard, line: LineContent, onMove: () => void) {
  const { lines } = contentIn(wizard);
  const index = lines.indexOf(line);
  const moveTo = (place: number) => () => {
    wizard.updateLines((current) => moveLine(current, line.id, place));
    onMove();
  };
  return showMenu({ title: line.nameSnapshot, titleIsTyped: true }, [
    {
      icon: 'edit-2',
      label: t('line.edit'),
      detail: t('line.editHint'),
      onPress: () => editLine(wizard, line),
    },
    index > 1 && { icon: 'chevrons-up', label: t('common.moveToTop'), onPress: moveTo(0) },
    index > 0 && { icon: 'arrow-up', label: t('common.moveUp'), onPress: moveTo(index - 1) },
    index < lines.length - 1 && {
      icon: 'arrow-down',
      label: t('common.moveDown'),
      onPress: moveTo(index + 1),
    },
    { icon: 'trash-2', label: t('line.remove'), destructive: true, onPress: () => removeLine(wizard, line) },
  ]);
}

export function chooseOffer(wizard: Wizard, line: LineContent) {
  const { updateLines } = wizard;
  const { lines, locale } = contentIn(wizard);
  const groups = groupNames(lines);
  const current = offerOf(line);
  const join = (name?: string) =>
    name && name !== line.groupName && updateLines((all) => joinGroup(all, line.id, name));
  const suggestion = groups.length === 0 ? t('line.package', { lng: locale }) : '';

  return showMenu({ title: line.nameSnapshot, titleIsTyped: true }, [
    ...(['required', 'preselected', 'optional'] as const).map((offer) => ({
      label: t(`offer.${offer}`),
      detail: t(`offer.${offer}Hint`),
      selected: offer === current,
      onPress: () => updateLines((all) => changeLine(all, line.id, flagsFor(offer))),
    })),
    ...groups.map((name) => ({
      label: t('offer.group', { name }),
      detail: t('offer.groupHint'),
      selected: current === 'group' && name === line.groupName,
      onPress: () => join(name),
    })),
    current === 'group' &&
      !line.preselected && {
        icon: 'star',
        label: t('line.makeDefault'),
        onPress: () => updateLines((all) => makeGroupDefault(all, line)),
      },
    {
      icon: 'plus',
      label: t('line.newGroup'),
      detail: t('line.newGroupHint'),
      onPress: async () =>
        join(
          await showSheet<string>({ title: t('line.newGroup') }, (close) => (
            <GroupSheet suggestion={suggestion} onSave={close} />
          )),
        ),
    },
  ]);
}

export async function startFromEarlier(wizard: Wizard) {
  const id = await showSheet<string>({ title: t('wizard.earlierTitle'), tall: true }, (close) => (
    <EarlierProposals currency={contentIn(wizard).currency} exceptId={wizard.id} onPick={close} />
  ));
  const earlier = id && (await findProposal(id));
  if (!earlier) return;
  const { lines } = await offerTodaysPrices(contentOf(earlier));
  wizard.update({ lines: lines.map((line) => ({ ...line, id: randomUUID() })) });
}
