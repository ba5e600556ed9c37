import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetSchema } from '@sales-proposal/core';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/app/routes';
import { PasswordField } from '@/components/account/PasswordField';
import { useServerSubmit } from '@/components/account/use-server-submit';
import { EMAIL_INPUT, movesOnTo } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { TopBar } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { resetPassword } from '@/stores/session';

export function ResetPasswordScreen({ route, navigation }: ScreenProps<'ResetPassword'>) {
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: route.params?.email ?? '', code: '', newPassword: '' },
  });
  const { control, setFocus } = form;
  const { submit, busy, failure } = useServerSubmit(form, resetPassword);

  return (
    <Screen footer={<PillButton label={t('password.reset')} busy={busy} onPress={submit} />}>
      <TopBar title={t('password.resetTitle')} onBack={() => navigation.popTo('SignIn')} />
      <ScreenScroll>
        <Text tone="secondary">{t('password.resetText')}</Text>
        <FormField
          control={control}
          name="email"
          label={t('common.email')}
          autoComplete="email"
          {...EMAIL_INPUT}
          {...movesOnTo(() => setFocus('code'))}
        />
        <FormField
          control={control}
          name="code"
          label={t('recoveryCode.title')}
          hint={t('password.noCode')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          {...movesOnTo(() => setFocus('newPassword'))}
        />
        <PasswordField
          isNew
          control={control}
          name="newPassword"
          label={t('password.new')}
          onSubmitEditing={submit}
        />
        {failure && <Notice kind="error" message={failure.message} />}
      </ScreenScroll>
    </Screen>
  );
}
