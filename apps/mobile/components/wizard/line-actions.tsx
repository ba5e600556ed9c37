import { LIMITS, LINE_DEFAULTS, type Line } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { offerTodaysPrices } from '@/components/proposal/todays-prices';
import { showMenu } from '@/components/sheets/menu';
import { showSheet } from '@/lib/feedback/sheets';
import { toast } from '@/lib/feedback/toasts';
import { problemText } from '@/lib/i18n';
import type { EditedLine, LineFormValues } from '@/lib/proposals/line-form';
import { groupNames, offeringOf } from '@/lib/proposals/lines';
import { linePath } from '@/lib/proposals/typing';
import { currentProvider } from '@/stores/account';
import { addServices } from '@/stores/catalogue';
import { findProposal } from '@/stores/proposals';
import type { Wizard } from '@/stores/wizard';
import { EarlierProposals } from './EarlierProposals';
import { GroupSheet } from './GroupSheet';
import { LineSheet } from './LineSheet';

const offerIn = (wizard: Wizard) => wizard.store.getState().offer;

async function saveToCatalogue(wizard: Wizard, line: Line) {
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
  if (serviceId) wizard.dispatch({ type: 'linkToService', id: line.id, serviceId });
}

/** Edits a line in a sheet. One that the proposal does not have yet is added at its end. */
export async function editLine(
  wizard: Wizard,
  line: Line,
  { startAtPrice = line.unitPrice === '', typed }: { startAtPrice?: boolean; typed?: LineFormValues } = {},
) {
  const { lines, currency } = offerIn(wizard);
  const isNew = !lines.some(({ id }) => id === line.id);
  if (isNew && lines.length >= LIMITS.lines) return toast(problemText('too_many_lines'), { kind: 'error' });

  const edited = await showSheet<EditedLine>(
    { title: t(isNew ? 'line.new' : 'line.edit'), tall: true },
    (close) => (
      <LineSheet
        {...{ line, currency, startAtPrice, typed }}
        onType={(values) => wizard.keepSheetText(values && { kind: 'line', line, values })}
        onSave={(result) => wizard.dispatch({ type: 'saveLine', line: result.line }) && close(result)}
      />
    ),
  );
  wizard.keepSheetText(null);
  if (!edited) return;
  wizard.keepMistyped(linePath(line.id, 'quantity'), null);
  if (edited.toCatalogue) await saveToCatalogue(wizard, edited.line);
}

async function startGroup(wizard: Wizard, lineId: string, suggestion: string) {
  const name = await showSheet<string>({ title: t('line.newGroup') }, (close) => (
    <GroupSheet
      suggestion={suggestion}
      onType={(typed) => wizard.keepSheetText({ kind: 'group', lineId, name: typed })}
      onSave={close}
    />
  ));
  if (name) wizard.dispatch({ type: 'joinGroup', id: lineId, name });
  wizard.keepSheetText(null);
}

/** Opens again the sheet that was being typed in when the app closed. */
export async function reopenSheet(wizard: Wizard) {
  const { sheet } = wizard.store.getState().typing;
  if (sheet?.kind === 'line') await editLine(wizard, sheet.line, { typed: sheet.values });
  if (sheet?.kind === 'group') await startGroup(wizard, sheet.lineId, sheet.name);
}

export const addOneOffLine = (wizard: Wizard, name: string) =>
  editLine(wizard, {
    ...LINE_DEFAULTS,
    id: randomUUID(),
    nameSnapshot: name.trim(),
    unitPrice: '',
    preselected: true,
  });

export function removeLine(wizard: Wizard, line: Line) {
  const index = offerIn(wizard).lines.indexOf(line);
  wizard.dispatch({ type: 'removeLine', id: line.id });
  const restore = () => wizard.dispatch({ type: 'restoreLine', line, index });
  toast(t('line.removed', { name: line.nameSnapshot }), {
    kind: 'info',
    action: { label: t('common.undo'), onPress: restore },
  });
}

export function openLineMenu(wizard: Wizard, line: Line, onMove: () => void) {
  const { lines } = offerIn(wizard);
  const index = lines.indexOf(line);
  const moveTo = (place: number) => () => {
    wizard.dispatch({ type: 'moveLine', id: line.id, index: place });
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

export function chooseOffer(wizard: Wizard, line: Line) {
  const { dispatch } = wizard;
  const { lines, locale } = offerIn(wizard);
  const groups = groupNames(lines);
  const current = offeringOf(line);
  const suggestion = groups.length === 0 ? t('line.package', { lng: locale }) : '';

  return showMenu({ title: line.nameSnapshot, titleIsTyped: true }, [
    ...(['required', 'preselected', 'optional'] as const).map((offer) => ({
      label: t(`offer.${offer}`),
      detail: t(`offer.${offer}Hint`),
      selected: offer === current,
      onPress: () => dispatch({ type: 'offerLine', id: line.id, as: offer }),
    })),
    ...groups.map((name) => ({
      label: t('offer.group', { name }),
      detail: t('offer.groupHint'),
      selected: current === 'group' && name === line.groupName,
      onPress: () => dispatch({ type: 'joinGroup', id: line.id, name }),
    })),
    current === 'group' &&
      !line.preselected && {
        icon: 'star',
        label: t('line.makeDefault'),
        onPress: () => dispatch({ type: 'makeGroupDefault', line }),
      },
    {
      icon: 'plus',
      label: t('line.newGroup'),
      detail: t('line.newGroupHint'),
      onPress: () => startGroup(wizard, line.id, suggestion),
    },
  ]);
}

export async function startFromEarlier(wizard: Wizard) {
  const id = await showSheet<string>({ title: t('wizard.earlierTitle'), tall: true }, (close) => (
    <EarlierProposals currency={offerIn(wizard).currency} exceptId={wizard.id} onPick={close} />
  ));
  const earlier = id && (await findProposal(id));
  if (!earlier) return;
  const priced = await offerTodaysPrices(earlier.offer);
  if (!priced) return;
  wizard.dispatch({
    type: 'startFromEarlier',
    earlier: { ...priced, lines: priced.lines.map((line) => ({ ...line, id: randomUUID() })) },
    defaultTerms: currentProvider().defaultTerms,
  });
}
