import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { DMMono_400Regular } from '@expo-google-fonts/dm-mono/400Regular';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { Platform } from 'react-native';

export const FONT_FILES = { BebasNeue_400Regular, DMMono_400Regular, DMSans_400Regular, DMSans_500Medium };

/** Left to itself, a browser would set the characters that a font lacks in a serif. */
const family = (name: keyof typeof FONT_FILES) => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

export const TYPEFACES = {
  display: family('BebasNeue_400Regular'),
  text: family('DMSans_400Regular'),
  emphasis: family('DMSans_500Medium'),
  mono: family('DMMono_400Regular'),
};
