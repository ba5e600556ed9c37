import { t } from 'i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Pending';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { signOut } from '@/stores/session';
import { syncNow, useSync } from '@/stores/sync';

/** Shown between signing in on a new phone and the first word from the server. */
export function ConnectingScreen() {
  const trouble = useSync((sync) => sync.trouble);
  return (
    <Screen>
      <ScreenScroll centred>
        {trouble ? (
          <EmptyState icon="wifi-off" title={t('auth.notLoaded')} text={t('errors.unreachable')}>
            <PillButton label={t('common.retry')} onPress={syncNow} />
            <PillButton kind="quiet" label={t('settings.signOut')} onPress={signOut} />
          </EmptyState>
        ) : (
          <Skeleton heights={[56, 170, 130, 200]} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
