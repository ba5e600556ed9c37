import type { ImagePurpose } from '@sales-proposal/core';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import { FieldError } from '@/components/ui/FieldFrame';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { type Picked, pickImages } from '@/stores/images';

/** `pick` opens the library and gives the ids of the images added. `status` shows its progress and what went wrong. */
export function useImagePicker(purpose: ImagePurpose = 'photo') {
  const [progress, setProgress] = useState<{ done: number; total: number }>();
  const [last, setLast] = useState<Picked>();
  const isPicking = useRef(false);

  async function pick(most: number, onAdded?: (id: string) => unknown) {
    if (isPicking.current) return [];
    isPicking.current = true;
    setLast(undefined);
    try {
      const picked = await pickImages(purpose, most, {
        onAdded,
        onProgress: (done, total) => setProgress({ done, total }),
      });
      setLast(picked);
      return picked.ids;
    } finally {
      isPicking.current = false;
      setProgress(undefined);
    }
  }

  const isLogo = purpose === 'logo';
  const { denied, extra = 0, problems = [] } = last ?? {};
  const [reason] = problems;
  const status = (
    <>
      {progress && !isLogo && (
        <ProgressBar
          label={t('photos.preparing', { number: progress.done + 1, total: progress.total })}
          fraction={(progress.done + 0.5) / progress.total}
        />
      )}
      <FieldError
        message={reason && (isLogo ? reason : t('photos.unread', { count: problems.length, reason }))}
      />
      <FieldError message={extra > 0 ? t('photos.extra', { count: extra }) : undefined} />
      {denied && (
        <PermissionNotice icon="image" message={t(isLogo ? 'brand.photosDenied' : 'photos.denied')} />
      )}
    </>
  );
  return { pick, status, isPreparing: progress !== undefined };
}
