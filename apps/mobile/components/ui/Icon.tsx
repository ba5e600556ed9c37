import Feather from '@expo/vector-icons/Feather';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export type IconName = keyof typeof Feather.glyphMap;

export function Icon({
  name,
  size = 18,
  tone = 'text',
  color,
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}) {
  const palette = usePalette();
  return <Feather aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}
