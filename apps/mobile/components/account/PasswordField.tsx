import { LIMITS } from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FormFieldProps<Values, Output> & { isNew?: boolean }) {
  const [revealed, setRevealed] = useState(false);
  return (
    <FormField
      hint={isNew ? t('auth.passwordHint', { count: LIMITS.passwordMin }) : undefined}
      secureTextEntry={!revealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      trailing={
        <IconButton
          kind="bare"
          icon={revealed ? 'eye-off' : 'eye'}
          label={t(revealed ? 'auth.hide' : 'auth.reveal')}
          onPress={() => setRevealed(!revealed)}
        />
      }
      {...props}
    />
  );
}
