import { t } from 'i18next';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useUploads } from '@/hooks/images';
import { describeRefusal } from '@/lib/describe-error';
import { useUploadProgress } from '@/lib/images/uploads';
import { retryUploads } from '@/stores/images';
import { useSync } from '@/stores/sync';

/** Says nothing once the server has every photo, or those that `among` names. */
export function UploadNotice({ among }: { among?: string[] }) {
  const uploads = useUploads().filter(({ id }) => among?.includes(id) ?? true);
  const sent = useUploadProgress((progress) => Math.max(0, ...uploads.map(({ id }) => progress[id] ?? 0)));
  const isOffline = useSync((sync) => sync.trouble === 'offline');
  const refused = uploads.filter(({ refusal }) => refusal);
  const refusal = refused[0]?.refusal;

  if (refusal)
    return (
      <Notice
        kind="error"
        message={t('photos.refused', { count: refused.length, reason: describeRefusal(refusal) })}
      >
        <Chip slow label={t('photos.retry')} onPress={() => retryUploads(refused.map(({ id }) => id))} />
      </Notice>
    );
  const count = uploads.length;
  if (count === 0) return null;
  return isOffline ? (
    <Notice icon="upload-cloud" message={t('photos.waiting', { count })} />
  ) : (
    <ProgressBar label={t('photos.sending', { count })} fraction={sent} />
  );
}
