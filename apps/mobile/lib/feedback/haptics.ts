import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { logged } from '@/lib/log';

const PATTERNS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  select: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type Buzz = keyof typeof PATTERNS;

export function buzz(pattern: Buzz) {
  // A phone without a motor refuses, and nothing is lost.
  if (Platform.OS !== 'web') PATTERNS[pattern]().catch(logged('Haptics'));
}
