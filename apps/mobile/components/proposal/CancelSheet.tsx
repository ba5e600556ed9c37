import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Cancellation,
  cancellationSchema,
  LIMITS,
  LOSS_REASONS,
  type LossReason,
  type Proposal,
  withoutDefaults,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { useController, useForm } from 'react-hook-form';
import { useUnsaved } from '@/components/sheets/SheetForm';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { describeError } from '@/lib/describe-error';
import { showSheet } from '@/lib/feedback/sheets';
import { cancel } from '@/stores/proposals';

const formSchema = withoutDefaults(cancellationSchema);

function CancelForm({ proposal, onClose }: { proposal: Proposal; onClose: () => void }) {
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { lostReason: proposal.lastReply?.reason ?? null, lostNote: null },
  });
  const { field: reason } = useController({ control, name: 'lostReason' });
  useUnsaved(formState.dirtyFields.lostNote === true);

  // The sheet stays open after a failure, so that the note is not lost.
  const submit = (loss: Cancellation) =>
    cancel(proposal, loss).then(onClose, (error: unknown) =>
      setError('root', { message: describeError(error) }),
    );

  return (
    <>
      <Text tone="secondary">{t('proposal.cancelText')}</Text>
      <ChoiceChips<LossReason | null>
        label={t('deal.whyLost')}
        options={LOSS_REASONS.map((value) => ({ value, label: t(`loss.${value}`) }))}
        value={reason.value}
        onChange={(value) => reason.onChange(value === reason.value ? null : value)}
      />
      <FormField control={control} name="lostNote" label={t('deal.lostNote')} limit={LIMITS.message} />
      {formState.errors.root?.message && <Notice kind="error" message={formState.errors.root.message} />}
      <Column gap={10}>
        <PillButton kind="danger" label={t('actions.cancel')} onPress={handleSubmit(submit)} />
        <PillButton kind="quiet" label={t('proposal.keep')} onPress={onClose} />
      </Column>
    </>
  );
}

/** Asks before giving up a deal, with room to note why it was lost. */
export const askToGiveUp = (proposal: Proposal) =>
  showSheet({ title: t('proposal.cancelTitle') }, (close) => (
    <CancelForm proposal={proposal} onClose={() => close()} />
  ));
