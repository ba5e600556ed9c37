import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema, signUpSchema } from '@sales-proposal/core';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/app/routes';
import { PasswordField } from '@/components/account/PasswordField';
import { useServerSubmit } from '@/components/account/use-server-submit';
import { Chip } from '@/components/ui/Chip';
import { EMAIL_INPUT, movesOnTo } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { TopBar } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { authenticate } from '@/stores/session';

export function CredentialsScreen({ route, navigation }: ScreenProps<'SignUp' | 'SignIn'>) {
  const isNew = route.name === 'SignUp';
  const how = isNew ? 'signUp' : 'signIn';
  const form = useForm({
    resolver: zodResolver(isNew ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { control, setFocus } = form;
  const { submit, busy, failure } = useServerSubmit(form, (credentials) => authenticate(how, credentials));

  return (
    <Screen
      footer={
        <PillButton label={t(failure?.retry ? 'common.retry' : `auth.${how}`)} busy={busy} onPress={submit} />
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
        <PasswordField
          isNew={isNew}
          control={control}
          name="password"
          label={t('auth.password')}
          onSubmitEditing={submit}
        />
        {failure && <Notice kind="error" message={failure.message} />}
        {!isNew && (
          <Row>
            <Chip
              label={t('auth.forgotten')}
              onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
            />
          </Row>
        )}
      </ScreenScroll>
    </Screen>
  );
}
