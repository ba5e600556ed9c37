// A browser has no transitions or edge swipes, so its stack only lays each screen over the one before.
import {
  createNavigatorFactory,
  StackRouter,
  useIsFocused,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useEffectEvent, useState } from 'react';
import type * as Native from './stack';

/** A covered screen keeps its layout and scroll position, and costs nothing until it shows again. */
function Layer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    <div className="screen-layer" inert={isCovered} aria-hidden={isCovered}>
      {children}
    </div>
  );
}

const entryId = () => (history.state as { id?: string } | null)?.id;

/**
 * When a screen refuses Back, React Navigation steps forward again, but only among the entries that it has made since
 * the page loaded. This does the same for the screen that a reload came up on.
 */
function useEntryOfReloadedScreen(readTopKey: () => string | undefined, isOverAnother: boolean) {
  const [loaded] = useState(() => ({ topKey: readTopKey(), id: isOverAnother && entryId() }));
  const returnIfRefused = useEffectEvent(() => {
    if (loaded.id && readTopKey() === loaded.topKey && entryId() !== loaded.id) history.forward();
  });
  useEffect(() => {
    const afterNavigator = () => setTimeout(() => returnIfRefused());
    addEventListener('popstate', afterNavigator);
    return () => removeEventListener('popstate', afterNavigator);
  }, []);
}

function Layers(props: Parameters<typeof useNavigationBuilder>[1]) {
  const { state, navigation, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  useEntryOfReloadedScreen(() => navigation.getState().routes.at(-1)?.key, state.index > 0);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <Layer key={key} isCovered={index < state.index}>
          {descriptors[key]?.render()}
        </Layer>
      ))}
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(Layers)() as typeof Native.Stack;

export const useStackOptions: typeof Native.useStackOptions = () => ({});

export function TabScene({ children }: PropsWithChildren) {
  return <Layer isCovered={!useIsFocused()}>{children}</Layer>;
}
