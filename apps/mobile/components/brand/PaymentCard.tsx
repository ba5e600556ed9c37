import { clabesIn, formatClabe, LIMITS } from '@sales-proposal/core';
import { t } from 'i18next';
import { useFormState, useWatch } from 'react-hook-form';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import type { BrandForm } from '@/lib/brand/brand-form';
import { PageCard } from './PageCard';

/** A wrong CLABE is only warned of, since another country's account may have 18 digits too. */
export function PaymentCard({ form: { control } }: { form: BrandForm }) {
  const name = 'paymentDetails';
  const text = useWatch({ control, name })?.trim() ?? '';
  const { errors } = useFormState({ control, name });
  const clabes = clabesIn(text);
  const isMiscounted = clabes.length === 0 && /\bclabe\b\D*\d/i.test(text);
  const isDoubtful = isMiscounted || clabes.some(({ isValid }) => !isValid);

  return (
    <PageCard
      icon={isDoubtful ? 'alert-circle' : 'credit-card'}
      title={t('brand.payment')}
      hint={t('brand.paymentHint')}
      summary={isDoubtful ? t('brand.checkClabe') : text}
      hasError={name in errors}
    >
      <FormField
        control={control}
        name={name}
        label={t('brand.paymentDetails')}
        placeholder={t('brand.paymentExample')}
        limit={LIMITS.paymentDetails}
        multiline
      />
      {isMiscounted && <Notice kind="warning" message={t('brand.clabeLength')} />}
      {clabes.map(({ digits, isValid }) => (
        <Notice
          key={digits}
          kind={isValid ? 'info' : 'warning'}
          icon={isValid ? 'check-circle' : 'alert-circle'}
          message={t(isValid ? 'brand.clabeValid' : 'brand.clabeInvalid', { clabe: formatClabe(digits) })}
        />
      ))}
    </PageCard>
  );
}
