import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { describeError } from '@/lib/describe-error';
import { buzz } from './haptics';

export interface ToastContent {
  message: string;
  kind?: 'success' | 'error' | 'info' | 'celebration';
  action?: { label: string; onPress: () => unknown };
}

export const useToast = create<{ current: (ToastContent & { id: number }) | null }>(() => ({
  current: null,
}));

let shown = 0;

export const dismissToast = () => useToast.setState({ current: null });

export function toast(message: string, { kind = 'success', action }: Omit<ToastContent, 'message'> = {}) {
  if (kind !== 'info') buzz(kind === 'error' ? 'error' : 'success');
  AccessibilityInfo.announceForAccessibility(message);
  useToast.setState({ current: { id: ++shown, message, kind, action } });
}

/** Runs what the provider asked for, and tells them if it fails. */
export async function attempt(action: () => unknown) {
  try {
    await action();
  } catch (error) {
    toast(describeError(error), { kind: 'error' });
  }
}
