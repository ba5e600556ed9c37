import { zodResolver } from '@hookform/resolvers/zod';
import { field, LIMITS } from '@sales-proposal/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '@/components/ui/FormField';
import { PillButton } from '@/components/ui/PillButton';

const schema = z.object({ name: field.text(LIMITS.name).min(1) });

export function GroupSheet({ suggestion, onSave }: { suggestion: string; onSave: (name: string) => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: suggestion },
  });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('line.groupName')}
        hint={t('line.groupNameHint')}
        limit={LIMITS.name}
        selectTextOnFocus
      />
      <PillButton label={t('line.createGroup')} onPress={handleSubmit(({ name }) => onSave(name))} />
    </>
  );
}
