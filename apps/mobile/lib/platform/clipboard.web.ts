import { logFailure } from '@/lib/log';
import type * as Native from './clipboard';

/** Safari allows a write only within the tap, so it is handed a promise. expo-clipboard reports a refusal as success. */
export const copyText: typeof Native.copyText = async (text) => {
  const blob = text.then((ready) => new Blob([ready], { type: 'text/plain' }));
  try {
    await Promise.all([blob, navigator.clipboard.write([new ClipboardItem({ 'text/plain': blob })])]);
    return true;
  } catch (error) {
    logFailure('Copying', error);
    return false;
  }
};
