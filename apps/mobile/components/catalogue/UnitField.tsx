import { foldAll, LIMITS, searchMatcher } from '@sales-proposal/core';
import { useMemo } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/Stack';
import { useServices } from '@/stores/catalogue';

const USUAL_UNITS = [
  'guest',
  'hour',
  'event',
  'piece',
  'day',
  'squareMetre',
  'project',
  'session',
  'month',
] as const;
const SUGGESTED = 6;

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
}

/** Suggests the provider's own units first, then the usual ones, narrowing as they type. */
export function UnitField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  const services = useServices();
  const { field } = useController(props);
  const typed = (field.value as string | null) ?? '';
  const units = useMemo(
    () => [
      ...new Set([
        ...services.flatMap((service) => service.unitLabel ?? []),
        ...USUAL_UNITS.map((unit) => t(`units.${unit}`)),
      ]),
    ],
    [services, t],
  );
  const matches = searchMatcher(units.includes(typed) ? '' : typed);

  return (
    <Column gap={4}>
      <FormField
        {...props}
        label={t('service.unit')}
        placeholder={t('service.unitPlaceholder')}
        limit={LIMITS.unitLabel}
        autoCapitalize="none"
      />
      <Row wrap>
        {units
          .filter((unit) => matches(foldAll(unit)))
          .slice(0, SUGGESTED)
          .map((unit) => (
            <Chip key={unit} label={unit} selected={unit === typed} onPress={() => field.onChange(unit)} />
          ))}
      </Row>
    </Column>
  );
}
