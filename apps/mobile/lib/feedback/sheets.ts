import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { raiseShield } from './shield';
import { dismissToast } from './toasts';

export interface OpenSheet {
  id: number;
  title: string;
  /** The title is something that a user typed, so it keeps its case. */
  titleIsTyped?: boolean;
  /** A tall sheet has a fixed height, and its content scrolls by itself. */
  tall?: boolean;
  content: ReactNode;
  dismiss: () => void;
}

export const useSheets = create<{ stack: OpenSheet[] }>(() => ({ stack: [] }));

/** By sheet: closes it as its Close button would, asking first if that would lose something. */
export const closeRequests = new Map<number, () => void>();

let opened = 0;

/** Shows a bottom sheet. Gives what it was closed with, or undefined if it was dismissed. */
export function showSheet<Result>(
  options: Pick<OpenSheet, 'title' | 'titleIsTyped' | 'tall'>,
  render: (close: (result?: Result) => void) => ReactNode,
) {
  return new Promise<Result | undefined>((resolve) => {
    const id = ++opened;
    const close = (result?: Result) => {
      useSheets.setState(({ stack }) => ({ stack: stack.filter((sheet) => sheet.id !== id) }));
      raiseShield();
      resolve(result);
    };
    Keyboard.dismiss();
    dismissToast();
    useSheets.setState(({ stack }) => ({
      stack: [...stack, { ...options, id, content: render(close), dismiss: () => close() }],
    }));
  });
}

export const dismissSheets = () => useSheets.getState().stack.forEach((sheet) => sheet.dismiss());

/** Makes going back close the top sheet instead of the screen under it. */
export function closeSheetInstead(leaving: { preventDefault: () => void }) {
  const top = useSheets.getState().stack.at(-1);
  if (!top) return;
  leaving.preventDefault();
  closeRequests.get(top.id)?.();
}
