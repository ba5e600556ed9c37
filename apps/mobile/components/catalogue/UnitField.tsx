import { LIMITS, plainUnit } from '@sales-proposal/core';
import { uniqBy } from 'es-toolkit';
import { t } from 'i18next';
import { useMemo } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { SuggestingField } from '@/components/ui/SuggestingField';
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

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
}

/** Suggests the provider's own units first, then the usual ones, narrowing as they type. */
export function UnitField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const services = useServices();
  const units = useMemo(
    () =>
      uniqBy(
        [
          ...services.flatMap((service) => service.unitLabel ?? []),
          ...USUAL_UNITS.map((unit) => t(`units.${unit}`)),
        ],
        plainUnit,
      ),
    [services],
  );
  return (
    <SuggestingField
      {...props}
      suggestions={units}
      label={t('service.unit')}
      placeholder={t('service.unitPlaceholder')}
      limit={LIMITS.unitLabel}
      autoCapitalize="none"
    />
  );
}
