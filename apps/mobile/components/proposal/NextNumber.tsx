import { zodResolver } from '@hookform/resolvers/zod';
import { formatNumber, LIMITS } from '@sales-proposal/core';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useUnsaved } from '@/components/sheets/SheetForm';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { showSheet } from '@/lib/feedback/sheets';
import { readHighestNumber } from '@/lib/proposals/deal';
import { useProvider, workspace } from '@/stores/account';
import { saveBrand } from '@/stores/brand';

interface Props {
  next: number;
  highest: number;
  onSave: (next: number) => void;
}

function NumberForm({ next, highest, onSave }: Props) {
  const unfit = t('deal.numberUnfit', { most: LIMITS.dealNumber });
  const tooLow = t('deal.numberTooLow', { used: formatNumber(highest), least: highest + 1 });
  const typed = z.string().trim().regex(/^\d+$/, unfit).transform(Number);
  const allowed = z
    .number()
    .min(highest + 1, highest > 0 ? tooLow : unfit)
    .max(LIMITS.dealNumber, unfit);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ next: typed.pipe(allowed) })),
    defaultValues: { next: String(next) },
  });
  useUnsaved(formState.isDirty);
  const save = handleSubmit((values) => onSave(values.next));
  return (
    <>
      <FormField
        control={control}
        name="next"
        label={t('deal.nextNumber')}
        hint={t('deal.nextNumberHint')}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => void save()}
      />
      <PillButton label={t('common.save')} onPress={save} />
    </>
  );
}

export function NextNumberRow() {
  const { nextNumber } = useProvider();

  async function change() {
    const highest = await workspace().read(readHighestNumber);
    const next = await showSheet<number>({ title: t('deal.numbers') }, (close) => (
      <NumberForm next={Math.max(nextNumber, highest + 1)} highest={highest} onSave={close} />
    ));
    if (next !== undefined && next !== nextNumber) await saveBrand({ nextNumber: next });
  }

  return (
    <ListRow
      title={t('deal.numbers')}
      detail={t('deal.nextIs', { number: formatNumber(nextNumber) })}
      trailing={<Icon name="chevron-right" />}
      onPress={change}
    />
  );
}
