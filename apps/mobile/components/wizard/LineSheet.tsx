import { zodResolver } from '@hookform/resolvers/zod';
import { formatMoney, LIMITS, type Line } from '@sales-proposal/core';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { UnitField } from '@/components/catalogue/UnitField';
import { SheetForm } from '@/components/sheets/SheetForm';
import { Chip } from '@/components/ui/Chip';
import { FormField, PriceField } from '@/components/ui/FormField';
import { FormSwitch } from '@/components/ui/FormSwitch';
import { Column, Row } from '@/components/ui/Stack';
import {
  type EditedLine,
  lineFormSchema,
  type LineFormValues,
  lineFormValues,
} from '@/lib/proposals/line-form';
import { priceText } from '@/lib/typed-fields';
import { useProvider } from '@/stores/account';
import { findService } from '@/stores/catalogue';

interface Props {
  /** A line that still needs a price has an empty one. */
  line: Line;
  currency: string;
  startAtPrice: boolean;
  /** What was typed before the app closed. */
  typed?: LineFormValues;
  /** Gets null while nothing differs from the line. */
  onType: (values: LineFormValues | null) => void;
  onSave: (edited: EditedLine) => unknown;
}

export function LineSheet({ line, currency, startAtPrice, typed, onType, onSave }: Props) {
  const { t } = useTranslation();
  const sharesCatalogueCurrency = useProvider().currency === currency;
  const listed = sharesCatalogueCurrency ? findService(line.serviceId)?.unitPrice : undefined;
  const untouched = lineFormValues(line, currency);
  const { control, handleSubmit, setValue, trigger, formState } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(lineFormSchema(line, currency, listed)),
    defaultValues: { ...untouched, ...typed },
  });
  const values = useWatch({ control }) as LineFormValues;
  const { unitPrice: price, adjustable } = values;
  const hasChanges = !shallow(values, untouched);
  useEffect(() => onType(hasChanges ? values : null), [onType, hasChanges, values]);
  // These three are judged together, so mending one may clear the message on another.
  const { isSubmitted } = formState;
  useEffect(() => {
    if (isSubmitted) void trigger(['quantity', 'minQuantity', 'maxQuantity']);
  }, [trigger, isSubmitted, values]);
  const isUnnamed = line.nameSnapshot === '';

  return (
    <SheetForm hasChanges={hasChanges} submitLabel={t('line.save')} onSubmit={handleSubmit(onSave)}>
      <FormField
        control={control}
        name="nameSnapshot"
        label={t('service.name')}
        limit={LIMITS.name}
        autoFocus={isUnnamed}
      />
      <Column>
        <PriceField
          control={control}
          name="unitPrice"
          label={t('service.price')}
          currency={currency}
          autoFocus={!isUnnamed && startAtPrice}
          hint={listed && t('line.cataloguePrice', { price: formatMoney(listed, currency) })}
        />
        {listed && price !== priceText(listed, currency) && (
          <Row>
            <Chip
              icon="rotate-ccw"
              label={t('line.useCataloguePrice')}
              onPress={() =>
                setValue('unitPrice', priceText(listed, currency), {
                  shouldValidate: true,
                })
              }
            />
          </Row>
        )}
      </Column>
      <FormField
        control={control}
        name="quantity"
        label={t('line.quantity')}
        inputMode="numeric"
        selectTextOnFocus
      />
      {sharesCatalogueCurrency && !listed && (
        <FormSwitch control={control} name="toCatalogue" label={t('line.toCatalogue')} />
      )}
      <FormSwitch control={control} name="adjustable" label={t('line.adjustable')} />
      {(adjustable || formState.errors.minQuantity || formState.errors.maxQuantity) && (
        <Row gap={10} style={styles.range}>
          {(['minQuantity', 'maxQuantity'] as const).map((name) => (
            <Column key={name} grow>
              <FormField
                control={control}
                name={name}
                label={t(`line.${name}`)}
                placeholder={t('line.noLimit')}
                inputMode="numeric"
              />
            </Column>
          ))}
        </Row>
      )}
      <FormField
        control={control}
        name="descriptionSnapshot"
        label={t('service.description')}
        limit={LIMITS.description}
        multiline
      />
      <UnitField control={control} name="unitLabel" />
    </SheetForm>
  );
}

const styles = StyleSheet.create({ range: { alignItems: 'flex-start' } });
