import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { Fragment } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Routes } from './routes';

export const Stack = createStackNavigator<Routes>();

export const useStackOptions = (): StackNavigationOptions => ({
  headerShown: false,
  animation: useReducedMotion() ? 'none' : 'default',
});

/** A phone takes a hidden tab out of reach by itself. */
export const TabScene = Fragment;
