import { zodResolver } from '@hookform/resolvers/zod';
import { field, LIMITS } from '@sales-proposal/core';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '@/components/ui/FormField';
import { PillButton } from '@/components/ui/PillButton';

const schema = z.object({ name: field.text(LIMITS.name).min(1) });

interface Props {
  suggestion: string;
  onType: (name: string) => void;
  onSave: (name: string) => void;
}

export function GroupSheet({ suggestion, onType, onSave }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: suggestion },
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onType(values.name) }),
    [subscribe, onType],
  );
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
