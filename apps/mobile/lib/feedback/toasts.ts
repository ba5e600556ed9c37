import { create } from 'zustand';
import { describeError } from '@/lib/describe-error';
import { buzz } from './haptics';

export interface ToastContent {
  message: string;
  kind?: 'success' | 'error' | 'info' | 'waiting' | 'celebration';
  action?: { label: string; onPress: () => unknown };
}

export const useToast = create<{ current: (ToastContent & { id: number }) | null }>(() => ({
  current: null,
}));

const NOTICEABLE_MS = 400;

let shown = 0;

export const dismissToast = () => useToast.setState({ current: null });

export function toast(message: string, { kind = 'success', action }: Omit<ToastContent, 'message'> = {}) {
  if (kind !== 'info' && kind !== 'waiting') buzz(kind === 'error' ? 'error' : 'success');
  useToast.setState({ current: { id: ++shown, message, kind, action } });
}

/** Says what is going on for as long as it takes, unless it is over too soon to notice. */
export function whileWaiting<Result>(message: string, work: Promise<Result>) {
  const timer = setTimeout(() => toast(message, { kind: 'waiting' }), NOTICEABLE_MS);
  return work.finally(() => {
    clearTimeout(timer);
    if (useToast.getState().current?.kind === 'waiting') dismissToast();
  });
}

/** Runs what the provider asked for, and tells them if it fails. */
export async function attempt(action: () => unknown) {
  try {
    await action();
  } catch (error) {
    toast(describeError(error), { kind: 'error' });
  }
}
