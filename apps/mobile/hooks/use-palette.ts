import { createContext, use } from 'react';
import { LIGHT } from '@/constants/theme';

export const PaletteContext = createContext(LIGHT);

export const usePalette = () => use(PaletteContext);
