import {
  LIMITS,
  LINE_DEFAULTS,
  type Line,
  lineAtCataloguePrice,
  lineFromService,
  listedPriceOf,
  pickFields,
  serviceLineSchema,
} from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { showMenu } from '@/components/sheets/menu';
import { showSheet } from '@/lib/feedback/sheets';
import { dismissToast, toast, undo } from '@/lib/feedback/toasts';
import { problemText } from '@/lib/i18n';
import type { EditedLine, LineFormValues } from '@/lib/proposals/line-form';
import { measuredIfDue } from '@/lib/proposals/line-quantities';
import { asMemberOf } from '@/lib/proposals/line-sections';
import { orderIn, type Slot } from '@/lib/proposals/line-layout';
import { linePath } from '@/lib/proposals/typing';
import { currentProvider } from '@/stores/account';
import { addServices } from '@/stores/catalogue';
import type { Wizard } from '@/stores/wizard';
import { chooseGroup } from './group-actions';
import { LineSheet } from './LineSheet';
import { reorderLines } from './OrderSheet';
import { cataloguePriceOf, linesShown, offerIn, placesOf, sectionNamed } from './selectors';

const idsShown = (wizard: Wizard) => linesShown(wizard.store.getState()).map(({ id }) => id);

async function saveToCatalogue(wizard: Wizard, line: Line) {
  const [serviceId] = await addServices([
    {
      ...pickFields(line, serviceLineSchema.shape),
      name: line.nameSnapshot,
      description: line.descriptionSnapshot,
      category: line.section,
      defaultSelected: line.preselected,
      unitPrice: listedPriceOf(line),
    },
  ]);
  if (serviceId) wizard.dispatch({ type: 'linkToService', id: line.id, serviceId });
}

/** Edits a line in a sheet. One that the proposal does not have yet is added at the end of its section. */
export async function editLine(wizard: Wizard, line: Line, typed?: Partial<LineFormValues>) {
  const offer = offerIn(wizard);
  const isNew = !offer.lines.some(({ id }) => id === line.id);
  if (isNew && offer.lines.length >= LIMITS.lines)
    return toast(problemText('too_many_lines'), { kind: 'error' });

  const edited = await showSheet<EditedLine>(
    { title: t(isNew ? 'line.new' : 'line.edit'), tall: true },
    (close) => (
      <LineSheet
        {...{ line, offer, typed }}
        listed={cataloguePriceOf(wizard, line)}
        onType={(values) => wizard.keepSheetText(values && { kind: 'line', line, values })}
        onSave={(result) => wizard.dispatch({ type: 'saveLine', line: result.line }) && close(result)}
      />
    ),
  );
  wizard.keepSheetText(null);
  if (!edited) return;
  for (const field of ['quantity', 'measure', 'unitPrice'])
    wizard.keepMistyped(linePath(line.id, field), null);
  if (edited.toCatalogue) await saveToCatalogue(wizard, edited.line);
}

export const addOneOffLine = (wizard: Wizard, name: string, section: string | null) =>
  editLine(wizard, {
    ...LINE_DEFAULTS,
    id: randomUUID(),
    nameSnapshot: name.trim(),
    section,
    unitPrice: '',
    preselected: true,
  });

/** Gives each ticked slot a line, which stands where the slot does among `slots`. Gives the lines that it added. */
export function tickSlots(wizard: Wizard, ticked: Slot[], slots: Slot[]) {
  const state = wizard.store.getState();
  const lines: Line[] = [];
  // An Undo could bring back a line whose service is being ticked again.
  dismissToast();
  for (const { service, section } of ticked) {
    if (!service || state.offer.lines.some(({ serviceId }) => serviceId === service.id)) continue;
    const id = randomUUID();
    const placed = (line: Line) => asMemberOf(sectionNamed(state, section), { ...line, section });
    const line = lineAtCataloguePrice(service, id, currentProvider().currency, state.offer);
    if (!line) {
      // Without a rate, no amount is carried from one currency to another.
      const unpriced = {
        ...lineFromService(service, id, state.offer.currency),
        unitPrice: '',
        unitCost: null,
      };
      void editLine(wizard, placed(unpriced));
      break;
    }
    lines.push(measuredIfDue(placed(line)));
  }
  const order = orderIn(slots, [...linesShown(state), ...lines]);
  return lines.length > 0 && wizard.dispatch({ type: 'addLines', lines, order }) ? lines : [];
}

export function removeLine(wizard: Wizard, id: string) {
  const line = offerIn(wizard).lines.find((each) => each.id === id);
  const order = idsShown(wizard);
  if (!line || !wizard.dispatch({ type: 'removeLine', id })) return;
  const restore = () => wizard.dispatch({ type: 'addLines', lines: [line], order });
  toast(t('line.removed', { name: line.nameSnapshot }), {
    kind: 'info',
    ...undo(restore),
  });
}

function duplicateLine(wizard: Wizard, line: Line) {
  const copy = {
    ...line,
    id: randomUUID(),
    recommended: false,
    preselected: line.preselected && !line.groupName,
  };
  const order = idsShown(wizard).flatMap((id) => (id === line.id ? [id, copy.id] : id));
  wizard.dispatch({ type: 'addLines', lines: [copy], order });
}

export function openLineMenu(wizard: Wizard, line: Line) {
  const { id, measure, perHeads, quantity } = line;
  const places = placesOf(wizard.store.getState());
  const own = places.find((place) => place.id === id);
  const top = places.find(({ section }) => section === own?.section);
  const moveToTop = () =>
    own &&
    wizard.dispatch({
      type: 'placeLines',
      places: places.flatMap((place) => (place === top ? [own, top] : place === own ? [] : place)),
    });

  return showMenu({ title: line.nameSnapshot, titleIsTyped: true }, [
    {
      icon: 'edit-2',
      label: t('line.edit'),
      detail: t('line.editHint'),
      onPress: () => editLine(wizard, line),
    },
    !perHeads && {
      icon: 'users',
      label: t('basis.toTied'),
      detail: t('basis.toTiedHint'),
      onPress: () => editLine(wizard, line, { basis: 'tied' }),
    },
    !measure &&
      !perHeads && {
        icon: 'maximize',
        label: t('basis.toMeasure'),
        detail: t('basis.toMeasureHint'),
        onPress: () => wizard.dispatch({ type: 'setMeasure', id, measure: String(quantity) }),
      },
    { icon: 'disc', label: t('group.menu'), onPress: () => chooseGroup(wizard, line) },
    { icon: 'copy', label: t('common.duplicate'), onPress: () => duplicateLine(wizard, line) },
    own !== top && { icon: 'chevrons-up', label: t('common.moveToTop'), onPress: moveToTop },
    places.length > 1 && { icon: 'list', label: t('sections.reorder'), onPress: () => reorderLines(wizard) },
    { icon: 'trash-2', label: t('line.remove'), destructive: true, onPress: () => removeLine(wizard, id) },
  ]);
}
