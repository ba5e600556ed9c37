import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useProvider } from '@/stores/account';
import { useNotifications } from '@/stores/notifications';

/** Shows while the provider wants notifications and the device refuses them. Closed, it returns at the next start. */
export function NotificationsBanner() {
  const { t } = useTranslation();
  const { notifyOnEvents } = useProvider();
  const denied = useNotifications((state) => state.permission === 'denied');
  const [closed, setClosed] = useState(false);
  if (!denied || !notifyOnEvents || closed) return null;
  return (
    <PermissionNotice icon="bell-off" message={t('notifications.denied')} onClose={() => setClosed(true)} />
  );
}
