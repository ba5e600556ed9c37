import { t } from 'i18next';
import { create } from 'zustand';
import { describeError } from '@/lib/describe-error';
import { buzz } from './haptics';

export interface Toast {
  id: number;
  message: string;
  /** A `standing` toast stays until it is closed, and gives way to the others meanwhile. */
  kind: 'success' | 'error' | 'info' | 'waiting' | 'celebration' | 'standing';
  action?: { label: string; onPress: () => unknown };
}

export const useToast = create<Record<'current' | 'standing', Toast | null>>(() => ({
  current: null,
  standing: null,
}));

const NOTICEABLE_MS = 400;

let shown = 0;

export const dismissToast = () => useToast.setState({ current: null });

export const closeToast = (id: number | undefined) =>
  useToast.setState(({ current, standing }) => ({
    current: current?.id === id ? null : current,
    standing: standing?.id === id ? null : standing,
  }));

export function toast(
  message: string,
  { kind = 'success', action }: Partial<Pick<Toast, 'kind' | 'action'>> = {},
) {
  if (kind === 'error') buzz('error');
  if (kind === 'success' || kind === 'celebration') buzz('success');
  const next = { id: ++shown, message, kind, action };
  useToast.setState(kind === 'standing' ? { standing: next } : { current: next });
}

/** The options of a toast that offers to take back what it tells of. */
export const undo = (onPress: () => unknown) => ({ action: { label: t('common.undo'), onPress } });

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
