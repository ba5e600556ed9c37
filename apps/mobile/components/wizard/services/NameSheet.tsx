import { zodResolver } from '@hookform/resolvers/zod';
import { field, LIMITS } from '@sales-proposal/core';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '@/components/ui/FormField';
import { PillButton } from '@/components/ui/PillButton';

const name = field.text(LIMITS.name);

interface Props {
  label: string;
  hint: string;
  submitLabel: string;
  suggestion: string;
  mayBeEmpty?: boolean;
  onType: (name: string) => void;
  onSave: (name: string) => void;
}

/** Asks for the name of a group or a section. */
export function NameSheet({ label, hint, submitLabel, suggestion, mayBeEmpty, onType, onSave }: Props) {
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(z.object({ name: mayBeEmpty ? name : name.min(1) })),
    defaultValues: { name: suggestion },
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onType(values.name) }),
    [subscribe, onType],
  );
  const save = handleSubmit((values) => onSave(values.name));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={label}
        hint={hint}
        limit={LIMITS.name}
        selectTextOnFocus
        onSubmitEditing={() => void save()}
      />
      <PillButton label={submitLabel} onPress={save} />
    </>
  );
}
