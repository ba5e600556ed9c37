import { Share } from 'react-native';

/** Says whether a share sheet was shown. The link travels in the message, since Android drops a separate one. */
export async function shareMessage(message: string) {
  await Share.share({ message });
  return true;
}
