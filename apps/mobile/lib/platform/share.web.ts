import { logFailure } from '@/lib/log';

export async function shareMessage(text: string) {
  if (!('share' in navigator)) return false;
  return navigator.share({ text }).then(
    () => true,
    (error: Error) => {
      const wasDismissed = error.name === 'AbortError';
      if (!wasDismissed) logFailure('Sharing', error);
      return wasDismissed;
    },
  );
}
