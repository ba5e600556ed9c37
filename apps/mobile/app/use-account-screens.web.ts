import { retry } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type * as Native from './use-account-screens';

const RETRY_MS = 2000;

/** On a first visit they wait until Welcome shows, which needs the connection first. Later the service worker has them. */
export const useAccountScreens: typeof Native.useAccountScreens = (hasStarted) => {
  const [screens, setScreens] = useState<ReturnType<typeof Native.useAccountScreens>>();
  const isDue = hasStarted || Boolean(navigator.serviceWorker?.controller);
  useEffect(() => {
    if (isDue) void retry(() => import('./account-screens'), { delay: RETRY_MS }).then(setScreens);
  }, [isDue]);
  return screens;
};
