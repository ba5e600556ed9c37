import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, serviceContentSchema, withoutDefaults } from '@sales-proposal/core';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { UnitField } from '@/components/catalogue/UnitField';
import { SheetForm } from '@/components/sheets/SheetForm';
import { FormField, PriceField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import type { Correction, PlannedRow } from '@/lib/catalogue/import-plan';
import { changedFields } from '@/lib/changed-fields';
import { showSheet } from '@/lib/feedback/sheets';
import { priceText, typedPrice } from '@/lib/typed-fields';
import { useProvider } from '@/stores/account';

const textsSchema = withoutDefaults(serviceContentSchema).pick({
  name: true,
  unitLabel: true,
  description: true,
  category: true,
});

function CorrectionForm({ row, onSave }: { row: PlannedRow; onSave: (correction: Correction) => void }) {
  const { currency } = useProvider();
  const { name, unitPrice, unitLabel = null, description = null, category = null } = row.fields;
  const texts = { name, unitLabel, description, category };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(textsSchema.extend({ unitPrice: typedPrice(currency) })),
    defaultValues: { ...texts, unitPrice: priceText(unitPrice, currency) },
  });
  const save = handleSubmit((content) => onSave(changedFields<Correction>({ ...texts, unitPrice }, content)));
  const warning = row.problem ?? row.note;

  return (
    <SheetForm hasChanges={formState.isDirty} submitLabel={t('import.useRow')} onSubmit={save}>
      {warning && <Notice kind="warning" message={warning} />}
      <FormField control={control} name="name" label={t('service.name')} limit={LIMITS.name} />
      <PriceField control={control} name="unitPrice" label={t('service.price')} currency={currency} />
      <UnitField control={control} name="unitLabel" />
      <FormField control={control} name="category" label={t('import.category')} limit={LIMITS.name} />
      <FormField
        multiline
        control={control}
        name="description"
        label={t('service.description')}
        limit={LIMITS.description}
      />
    </SheetForm>
  );
}

/** Gives the fields that the provider changed, or undefined if they closed the sheet. */
export const askCorrection = (row: PlannedRow) =>
  showSheet<Correction>({ title: t('import.correctTitle', { number: row.line }), tall: true }, (close) => (
    <CorrectionForm row={row} onSave={close} />
  ));
