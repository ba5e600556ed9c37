import { logged } from '@/lib/log';
import { defineBackgroundRun } from '@/lib/platform/background';
import { restoreLanguage } from './language';
import { restoreSession, useSession } from './session';
import { syncAfresh } from './sync';

/** It joins the session of an app that is only asleep, and opens that of a closed one, so the database has one user. */
async function readNews() {
  await restoreLanguage();
  await restoreSession();
  return useSession.getState().email === null || syncAfresh();
}

defineBackgroundRun(() => readNews().catch(logged('Reading news in the background', false)));
