import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@sales-proposal/core';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { SheetForm } from '@/components/sheets/SheetForm';
import { movesOnTo } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showSheet } from '@/lib/feedback/sheets';
import { toast } from '@/lib/feedback/toasts';
import { changePassword } from '@/stores/credentials';
import { PasswordField } from './PasswordField';
import { useServerSubmit } from './use-server-submit';

function PasswordForm({ close }: { close: () => void }) {
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { submit, busy, failure } = useServerSubmit(form, async (change) => {
    await changePassword(change);
    close();
    toast(t('password.changed'));
  });
  return (
    <SheetForm
      hasChanges={form.formState.isDirty}
      submitLabel={t('password.change')}
      busy={busy}
      onSubmit={submit}
    >
      <Text tone="secondary">{t('password.signsOutOthers')}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        {...movesOnTo(() => form.setFocus('newPassword'))}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        onSubmitEditing={submit}
      />
      {failure && <Notice kind="error" message={failure.message} />}
    </SheetForm>
  );
}

export const showPasswordSheet = () =>
  showSheet({ title: t('password.change'), tall: true }, (close) => <PasswordForm close={close} />);
