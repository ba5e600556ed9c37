import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, serviceContentSchema } from '@sales-proposal/core';
import { t } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';
import { SheetForm } from '@/components/sheets/SheetForm';
import { Hairline } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { categoriesOf, categoryNamed } from '@/lib/catalogue/ordering';
import { attempt } from '@/lib/feedback/toasts';
import { currentCategories, orderCategories, useServices } from '@/stores/catalogue';
import { ReorderRow } from './ServiceRows';

const nameSchema = serviceContentSchema.pick({ name: true });

export function CategoryNameSheet({ current, onSave }: { current?: string; onSave: (name: string) => void }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: current ?? '' },
  });
  const others = currentCategories().filter((name) => name !== current);
  const meant = categoryNamed(useWatch({ control, name: 'name' }).trim(), others) ?? '';
  const save = handleSubmit(({ name }) => onSave(categoryNamed(name, others) ?? name));

  return (
    <SheetForm hasChanges={formState.isDirty} submitLabel={t('common.save')} onSubmit={save}>
      <FormField
        control={control}
        name="name"
        label={t('categories.name')}
        limit={LIMITS.name}
        hint={current && others.includes(meant) ? t('categories.joins', { name: meant }) : undefined}
        autoFocus
        onSubmitEditing={() => void attempt(save)}
      />
    </SheetForm>
  );
}

export function CategoryOrderSheet() {
  const names = categoriesOf(useServices(), []);
  function move(name: string, place: number) {
    const others = names.filter((each) => each !== name);
    return orderCategories([...others.slice(0, place), name, ...others.slice(place)]);
  }
  return (
    <BottomSheetFlatList
      data={names}
      keyExtractor={(name) => name}
      ItemSeparatorComponent={Hairline}
      renderItem={({ item: name, index }) => (
        <ReorderRow
          name={name}
          isFirst={index === 0}
          isLast={index === names.length - 1}
          onMove={(way) => move(name, { top: 0, up: index - 1, down: index + 1 }[way])}
        />
      )}
    />
  );
}
