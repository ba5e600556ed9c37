// A browser has no transitions or edge swipes, so its stack only lays each screen over the one before.
import {
  createNavigatorFactory,
  StackRouter,
  useIsFocused,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import type * as Native from './stack';

/** A covered screen keeps its layout and scroll position, and costs nothing until it shows again. */
function Layer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    <div className="screen-layer" inert={isCovered} aria-hidden={isCovered}>
      {children}
    </div>
  );
}

function Layers(props: Parameters<typeof useNavigationBuilder>[1]) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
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
