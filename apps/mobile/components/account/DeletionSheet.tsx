import { zodResolver } from '@hookform/resolvers/zod';
import { passwordProofSchema } from '@sales-proposal/core';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { SheetForm } from '@/components/sheets/SheetForm';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showSheet } from '@/lib/feedback/sheets';
import { deleteAccount } from '@/stores/session';
import { ExportButton } from './ExportSheet';
import { PasswordField } from './PasswordField';
import { useServerSubmit } from './use-server-submit';

function DeletionForm() {
  const form = useForm({ resolver: zodResolver(passwordProofSchema), defaultValues: { password: '' } });
  const { submit, busy, failure } = useServerSubmit(form, ({ password }) => deleteAccount(password));
  return (
    <SheetForm
      destructive
      hasChanges={false}
      submitLabel={t('settings.deleteYes')}
      busy={busy}
      onSubmit={submit}
    >
      <Text tone="secondary">{t('settings.deleteText')}</Text>
      <ExportButton kind="quiet" />
      <PasswordField control={form.control} name="password" label={t('auth.password')} returnKeyType="done" />
      {failure && <Notice kind="error" message={failure.message} />}
    </SheetForm>
  );
}

export const showDeletionSheet = () =>
  showSheet({ title: t('settings.deleteTitle'), tall: true }, () => <DeletionForm />);
