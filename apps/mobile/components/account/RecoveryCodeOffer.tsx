import { t } from 'i18next';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { declineRecoveryCode, useHasDeclinedCode, useHasRecoveryCode } from '@/stores/credentials';
import { showRecoveryCodeSheet } from './RecoveryCodeSheet';

/** For an account that has something to lose. It stays until a code is made or the offer is declined. */
export function RecoveryCodeOffer() {
  const hasCode = useHasRecoveryCode();
  const hasDeclined = useHasDeclinedCode();
  if (hasCode !== false || hasDeclined !== false) return null;
  return (
    <Notice icon="key" message={t('recoveryCode.offer')}>
      <Chip label={t('recoveryCode.get')} onPress={showRecoveryCodeSheet} />
      <IconButton kind="bare" icon="x" label={t('recoveryCode.decline')} onPress={declineRecoveryCode} />
    </Notice>
  );
}
