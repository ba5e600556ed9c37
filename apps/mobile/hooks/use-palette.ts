import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK, LIGHT, ON_HERO, type Tone } from '@/constants/theme';

export const PaletteContext = createContext(LIGHT);

export const usePalette = () => use(PaletteContext);

/** By colour. A browser applies a declared style far more cheaply than one that is made while drawing. */
const INKS = StyleSheet.create(
  Object.fromEntries(
    [LIGHT, DARK, ON_HERO]
      .flatMap(({ dark: _, ...colors }) => Object.values(colors))
      .map((color) => [color, { color }]),
  ),
);

/** The style that sets text in a tone. */
export const useInk = (tone: Tone) => INKS[usePalette()[tone]];
