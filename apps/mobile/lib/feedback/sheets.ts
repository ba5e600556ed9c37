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
  /** Closing it would lose something. */
  hasChanges?: boolean;
  dismiss: () => void;
}

export const useSheets = create<{ stack: OpenSheet[] }>(() => ({ stack: [] }));

export const markChanges = (id: number, hasChanges: boolean) =>
  useSheets.setState(({ stack }) => ({
    stack: stack.map((sheet) => (sheet.id === id ? { ...sheet, hasChanges } : sheet)),
  }));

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
