import { setStringAsync } from 'expo-clipboard';
import { logged } from '@/lib/log';

/** Says whether the text was copied. Call it within the tap, even if the text is still on its way. */
export const copyText = (text: Promise<string>) =>
  text.then((ready) => setStringAsync(ready)).catch(logged('Copying', false));
