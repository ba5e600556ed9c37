import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Amount,
  formatMoney,
  LIMITS,
  type Line,
  lineMargin,
  type Offer,
  parsePrice,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { useEffect, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { shallow } from 'zustand/shallow';
import { UnitField } from '@/components/catalogue/UnitField';
import { SheetForm } from '@/components/sheets/SheetForm';
import { Chip } from '@/components/ui/Chip';
import { FormField, PriceField } from '@/components/ui/FormField';
import { FormSwitch } from '@/components/ui/FormSwitch';
import { Column, Row } from '@/components/ui/Stack';
import { SuggestingField } from '@/components/ui/SuggestingField';
import {
  type EditedLine,
  lineFormSchema,
  type LineFormValues,
  lineFormValues,
} from '@/lib/proposals/line-form';
import { priceText } from '@/lib/typed-fields';
import { useProvider } from '@/stores/account';
import { BasisFields } from './BasisFields';
import { MarginNote } from './MarginNote';

interface Props {
  /** A line that still needs a price has an empty one. */
  line: Line;
  offer: Offer;
  /** Its service's price in the catalogue. */
  listed: Amount | undefined;
  /** What was typed before the app closed. */
  typed?: Partial<LineFormValues>;
  /** Gets null while nothing differs from the line. */
  onType: (values: LineFormValues | null) => void;
  onSave: (edited: EditedLine) => unknown;
}

/** The margin on one unit, as the two fields stand. */
function typedMargin(offer: Offer, line: Line, { unitPrice, unitCost }: LineFormValues) {
  const [price, cost] = [parsePrice(unitPrice, offer.currency), parsePrice(unitCost, offer.currency)];
  if (price.problem || cost.problem) return null;
  const unit = { ...line, measure: null, unitCost: cost.amount };
  return lineMargin(offer, { line: unit, selected: true, quantity: 1, amount: price.amount });
}

export function LineSheet({ line, offer, listed, typed, onType, onSave }: Props) {
  const { currency } = offer;
  const sharesCatalogueCurrency = useProvider().currency === currency;
  const untouched = lineFormValues(line, currency);
  const { control, handleSubmit, setValue, trigger, formState } = useForm({
    mode: 'onTouched',
    resolver: useMemo(() => zodResolver(lineFormSchema(line, currency, listed)), [line, currency, listed]),
    defaultValues: { ...untouched, ...typed },
  });
  const values = useWatch({ control }) as LineFormValues;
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
          autoFocus={!isUnnamed && line.unitPrice === ''}
          hint={listed && t('line.cataloguePrice', { price: formatMoney(listed, currency) })}
        />
        {listed && values.unitPrice !== priceText(listed, currency) && (
          <Row>
            <Chip
              icon="rotate-ccw"
              label={t('line.useCataloguePrice')}
              onPress={() => setValue('unitPrice', priceText(listed, currency), { shouldValidate: true })}
            />
          </Row>
        )}
      </Column>
      <BasisFields control={control} />
      {sharesCatalogueCurrency && !listed && (
        <FormSwitch control={control} name="toCatalogue" label={t('line.toCatalogue')} />
      )}
      <Column gap={4}>
        <PriceField
          control={control}
          name="unitCost"
          label={t('service.cost')}
          hint={t('service.costHint')}
          currency={currency}
        />
        <MarginNote margin={typedMargin(offer, line, values)} />
      </Column>
      <FormField
        control={control}
        name="descriptionSnapshot"
        label={t('service.description')}
        limit={LIMITS.description}
        multiline
      />
      <UnitField control={control} name="unitLabel" />
      <SuggestingField
        control={control}
        name="section"
        label={t('sections.section')}
        placeholder={t('common.optional')}
        limit={LIMITS.name}
        suggestions={[...new Set(offer.lines.flatMap(({ section }) => section ?? []))]}
      />
    </SheetForm>
  );
}
