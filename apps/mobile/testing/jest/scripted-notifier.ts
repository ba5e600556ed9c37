import { createAnnouncer } from '@/lib/notifier/notifier';

/** A Notifier that emits a script of events, one for each call of `next`. */
export function createScriptedNotifier(script) {
  const { announce, ...notifier } = createAnnouncer();
  const remaining = [...script];
  return { ...notifier, register: async () => 'scripted', next: () => announce(remaining.shift()) };
}
