import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { Routes } from '@/app/routes';

export type Stack = StackNavigationProp<Routes>;

export const useStack = () => useNavigation<Stack>();
