import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, signInSchema, signUpSchema } from '@sales-proposal/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { EMAIL_INPUT, movesOnTo } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { TopBar } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { describeError, isWorthRetrying, refusedFields } from '@/lib/describe-error';
import { authenticate } from '@/stores/session';

export function CredentialsScreen({ route, navigation }: ScreenProps<'SignUp' | 'SignIn'>) {
  const { t } = useTranslation();
  const isNew = route.name === 'SignUp';
  const how = isNew ? 'signUp' : 'signIn';
  const [revealed, setRevealed] = useState(false);
  const [failure, setFailure] = useState<{ message: string; retry: boolean }>();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(isNew ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submit = handleSubmit(async (credentials) => {
    setFailure(undefined);
    try {
      await authenticate(how, credentials);
    } catch (error) {
      const { email } = refusedFields(error);
      if (email) setError('email', { message: email }, { shouldFocus: true });
      else setFailure({ message: describeError(error), retry: isWorthRetrying(error) });
    }
  });
  const submitOnce = () => !formState.isSubmitting && submit();

  return (
    <Screen
      footer={
        <PillButton
          label={t(failure?.retry ? 'common.retry' : `auth.${how}`)}
          busy={formState.isSubmitting}
          onPress={submitOnce}
        />
      }
    >
      <TopBar title={t(`auth.${how}`)} onBack={() => navigation.popTo('Welcome')} />
      <ScreenScroll>
        <Text variant="display">
          {t(`auth.${how}Headline`)}
          <Text variant="display" tone="authorised">
            .
          </Text>
        </Text>
        <FormField
          control={control}
          name="email"
          label={t('common.email')}
          autoFocus
          autoComplete="email"
          {...EMAIL_INPUT}
          {...movesOnTo(() => setFocus('password'))}
        />
        <FormField
          control={control}
          name="password"
          label={t('auth.password')}
          hint={isNew ? t('auth.passwordHint', { count: LIMITS.passwordMin }) : t('auth.forgotten')}
          secureTextEntry={!revealed}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          returnKeyType="go"
          onSubmitEditing={submitOnce}
          trailing={
            <IconButton
              kind="bare"
              icon={revealed ? 'eye-off' : 'eye'}
              label={t(revealed ? 'auth.hide' : 'auth.reveal')}
              onPress={() => setRevealed(!revealed)}
            />
          }
        />
        {failure && <Notice kind="error" message={failure.message} />}
      </ScreenScroll>
    </Screen>
  );
}
