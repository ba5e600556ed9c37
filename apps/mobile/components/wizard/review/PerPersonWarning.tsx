import { t } from 'i18next';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { isForOnePerson } from '@/lib/proposals/line-quantities';
import { useWizard, useWizardState } from '@/stores/wizard';

/** A client could otherwise sign for a whole party at one guest's price. */
export function PerPersonWarning() {
  const wizard = useWizard();
  const lines = useWizardState(({ offer }) => offer.lines).filter(isForOnePerson);
  if (lines.length === 0) return null;

  function tie() {
    wizard.dispatch({ type: 'tieLines', ids: lines.map(({ id }) => id) });
    // This leads to the headcount if there is none yet.
    wizard.isClearOf((field) => field.endsWith('perHeads'));
  }

  const names = lines.map(({ nameSnapshot }) => nameSnapshot).join(', ');
  return (
    <Notice kind="warning" message={t('review.forOnePerson', { names })}>
      <Chip label={t('review.tieToGuests')} onPress={tie} />
    </Notice>
  );
}
