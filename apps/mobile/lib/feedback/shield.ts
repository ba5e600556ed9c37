import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;

export const useShield = create(() => ({ raised: false }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** The pinned buttons of one screen and the next share a place. This keeps a double tap from pressing both. */
export function raiseShield() {
  useShield.setState({ raised: true });
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ raised: false }), DOUBLE_TAP_MS);
}
