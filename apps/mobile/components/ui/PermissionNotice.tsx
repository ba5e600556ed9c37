import { t } from 'i18next';
import { openAppSettings } from '@/lib/platform/host';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Notice } from './Notice';

/** Explains a refused permission, and links to the phone's Settings or says where the browser keeps it. */
export function PermissionNotice({
  icon,
  message,
  onClose,
}: {
  icon: IconName;
  message: string;
  onClose?: () => void;
}) {
  return (
    <Notice
      kind="warning"
      icon={icon}
      message={openAppSettings ? message : `${message} ${t('common.allowInBrowser')}`}
    >
      {openAppSettings && <Chip label={t('common.openSettings')} onPress={openAppSettings} />}
      {onClose && <IconButton kind="bare" icon="x" label={t('common.close')} onPress={onClose} />}
    </Notice>
  );
}
