import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;

export const useShield = create(() => ({ raised: false }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Keeps a double tap from also pressing what takes the first button's place: the next screen's, or the next row's. */
export function raiseShield() {
  useShield.setState({ raised: true });
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ raised: false }), DOUBLE_TAP_MS);
}
