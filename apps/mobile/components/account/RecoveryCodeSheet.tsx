import { zodResolver } from '@hookform/resolvers/zod';
import { passwordProofSchema } from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SheetForm } from '@/components/sheets/SheetForm';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { showSheet } from '@/lib/feedback/sheets';
import { copyText } from '@/lib/platform/clipboard';
import { makeRecoveryCode, useHasRecoveryCode } from '@/stores/credentials';
import { PasswordField } from './PasswordField';
import { useServerSubmit } from './use-server-submit';

function AskForCode({ onCode }: { onCode: (code: string) => void }) {
  const hasCode = useHasRecoveryCode();
  const form = useForm({ resolver: zodResolver(passwordProofSchema), defaultValues: { password: '' } });
  const { submit, busy, failure } = useServerSubmit(form, ({ password }) =>
    makeRecoveryCode(password).then(onCode),
  );
  return (
    <SheetForm
      hasChanges={form.formState.isDirty}
      submitLabel={t('recoveryCode.make')}
      busy={busy}
      onSubmit={submit}
    >
      <Text tone="secondary">{t('recoveryCode.purpose')}</Text>
      {hasCode && <Notice kind="warning" message={t('recoveryCode.replaces')} />}
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submit}
      />
      {failure && <Notice kind="error" message={failure.message} />}
    </SheetForm>
  );
}

/** Copy takes the place of the button that made the code, so a double tap cannot close it unread. */
function ShownCode({ code, close }: { code: string; close: () => void }) {
  const [copied, setCopied] = useState<boolean>();
  return (
    <SheetForm
      hasChanges={!copied}
      submitLabel={t('recoveryCode.copy')}
      onSubmit={() => copyText(Promise.resolve(code)).then(setCopied)}
    >
      <Text tone="secondary">{t('recoveryCode.shownOnce')}</Text>
      <Card>
        <Text variant="mono" tone="text" centred selectable style={styles.code}>
          {code}
        </Text>
      </Card>
      <PillButton kind="quiet" label={t('recoveryCode.kept')} onPress={() => close()} />
      {copied === true && <Notice icon="check" message={t('recoveryCode.copied')} />}
      {copied === false && <Notice kind="error" message={t('recoveryCode.notCopied')} />}
    </SheetForm>
  );
}

function RecoveryCode({ close }: { close: () => void }) {
  const [code, setCode] = useState<string>();
  return code ? <ShownCode code={code} close={close} /> : <AskForCode onCode={setCode} />;
}

export const showRecoveryCodeSheet = () =>
  showSheet({ title: t('recoveryCode.title'), tall: true }, (close) => <RecoveryCode close={close} />);

const styles = StyleSheet.create({ code: { fontSize: 16, lineHeight: 26 } });
