import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@sales-proposal/core';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { shallow } from 'zustand/shallow';
import { SheetForm } from '@/components/sheets/SheetForm';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { SuggestingField } from '@/components/ui/SuggestingField';
import { Text } from '@/components/ui/Text';
import { showSheet } from '@/lib/feedback/sheets';
import {
  headcountFormSchema,
  type HeadcountFormValues,
  headcountFormValues,
} from '@/lib/proposals/headcount-form';
import type { OfferAction } from '@/lib/proposals/offer-actions';
import { HEADCOUNT_PATH } from '@/lib/proposals/typing';
import type { Wizard } from '@/stores/wizard';
import { RangeFields } from './RangeFields';
import { offerIn } from './selectors';

export const USUAL_LABELS = ['guests', 'people', 'days'] as const;

interface Props {
  wizard: Wizard;
  /** What was typed before the app closed. */
  typed?: Partial<HeadcountFormValues>;
  onDone: () => void;
}

function HeadcountSheet({ wizard, typed, onDone }: Props) {
  const { headcount, locale: lng } = offerIn(wizard);
  const untouched = headcountFormValues(headcount, t('headcount.guests', { lng }));
  const { control, handleSubmit, trigger, formState } = useForm({
    resolver: zodResolver(headcountFormSchema),
    defaultValues: { ...untouched, ...typed },
  });
  const values = useWatch({ control }) as HeadcountFormValues;
  const hasChanges = !shallow(values, untouched);
  useEffect(
    () => wizard.keepSheetText(hasChanges ? { kind: 'headcount', values } : null),
    [wizard, hasChanges, values],
  );
  // A new bound may clear the message on the number.
  const { isSubmitted } = formState;
  useEffect(() => {
    if (isSubmitted) void trigger('value');
  }, [trigger, isSubmitted, values]);

  function finish(action: OfferAction) {
    if (!wizard.dispatch(action)) return;
    wizard.keepMistyped(HEADCOUNT_PATH, null);
    onDone();
  }

  return (
    <SheetForm
      hasChanges={hasChanges}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit((saved) => finish({ type: 'setHeadcount', headcount: saved }))}
    >
      <FormField
        control={control}
        name="value"
        label={t('headcount.value')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Column gap={6}>
        <RangeFields control={control} min="min" max="max" placeholder={values.value} />
        <Text variant="small">{t('headcount.rangeHint')}</Text>
      </Column>
      <SuggestingField
        control={control}
        name="label"
        label={t('headcount.label')}
        limit={LIMITS.unitLabel}
        suggestions={USUAL_LABELS.map((label) => t(`headcount.${label}`, { lng }))}
      />
      {headcount && (
        <ListRow
          tone="error"
          title={t('headcount.remove')}
          detail={t('headcount.removeHint')}
          leading={<Icon name="trash-2" size={20} tone="error" />}
          onPress={() => finish({ type: 'removeHeadcount' })}
        />
      )}
    </SheetForm>
  );
}

export async function editHeadcount(wizard: Wizard, typed?: Props['typed']) {
  // A number that the range refused comes along, since the range is what this sheet changes.
  const refused = wizard.store.getState().typing.mistyped[HEADCOUNT_PATH];
  await showSheet({ title: t('headcount.title'), tall: true }, (close) => (
    <HeadcountSheet wizard={wizard} typed={typed ?? (refused && { value: refused.text })} onDone={close} />
  ));
  wizard.keepSheetText(null);
}
