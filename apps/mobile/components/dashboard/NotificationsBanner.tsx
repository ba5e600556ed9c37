import { t } from 'i18next';
import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useProvider } from '@/stores/account';
import { askToNotify, useNotifications } from '@/stores/notifications';

/**
 * Shows while the provider wants notifications and the device refuses them or, with `mayAsk`, has never been asked.
 * Closed, it returns at the next start.
 */
export function NotificationsBanner({ mayAsk }: { mayAsk: boolean }) {
  const { notifyOnEvents } = useProvider();
  const permission = useNotifications((state) => state.permission);
  const [closed, setClosed] = useState(false);
  const close = () => setClosed(true);
  if (!notifyOnEvents || closed) return null;
  if (permission === 'denied')
    return <PermissionNotice icon="bell-off" message={t('notifications.denied')} onClose={close} />;
  if (permission !== 'undetermined' || !mayAsk) return null;
  return (
    <Notice icon="bell" message={t('notifications.notAsked')}>
      <Chip label={t('notifications.allow')} onPress={askToNotify} />
      <IconButton kind="bare" icon="x" label={t('common.close')} onPress={close} />
    </Notice>
  );
}
