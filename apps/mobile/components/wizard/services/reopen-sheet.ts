import type { Wizard } from '@/stores/wizard';
import { startGroup } from './group-actions';
import { editHeadcount } from './HeadcountSheet';
import { editLine } from './line-actions';
import { renameSection } from './SectionSheet';

/** Opens again the sheet that was being typed in when the app closed. */
export async function reopenSheet(wizard: Wizard) {
  const { sheet } = wizard.store.getState().typing;
  if (sheet?.kind === 'line') await editLine(wizard, sheet.line, sheet.values);
  if (sheet?.kind === 'group') await startGroup(wizard, sheet.lineId, sheet.name);
  if (sheet?.kind === 'section') await renameSection(wizard, sheet.section, sheet.name);
  if (sheet?.kind === 'headcount') await editHeadcount(wizard, sheet.values);
}
