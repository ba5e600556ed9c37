import { createContext, memo, type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_MS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { attempt } from '@/lib/feedback/toasts';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

const ACTION_WIDTH = 88;

type Phase = 'resting' | 'dragging' | 'swiped';

// A search hands each row another item at every keystroke. Passed by context, that does not rebuild the gesture.
const ContentContext = createContext<ReactNode>(null);
const Content = () => use(ContentContext);

const Slider = memo(function Slider({ onPhase }: { onPhase: (phase: Phase) => void }) {
  const backgroundColor = usePalette().card;
  const shift = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onStart(() => onPhase('dragging'))
    .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, completed) => {
      shift.set(withTiming(0, { duration: MOTION_MS }));
      if (completed && translationX < -ACTION_WIDTH) onPhase('swiped');
      else setTimeout(() => onPhase('resting'), MOTION_MS);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[{ backgroundColor }, slide]}>
        <Content />
      </Animated.View>
    </GestureDetector>
  );
});

interface Props {
  icon: IconName;
  label: string;
  onSwipe: () => unknown;
  /** `isSwiping` lets the row ignore the click that ends a swipe made with a mouse. */
  children: (isSwiping: boolean) => ReactNode;
}

/** A row that acts when it is dragged to the left past its label. The action must also have a button somewhere. */
export function SwipeAction({ icon, label, onSwipe, children }: Props) {
  const backgroundColor = usePalette().action;
  const [phase, setPhase] = useState<Phase>('resting');
  const act = useEffectEvent(() => attempt(onSwipe).then(() => setPhase('resting')));
  useEffect(() => {
    if (phase === 'swiped') void act();
  }, [phase]);

  return (
    <ContentContext value={children(phase !== 'resting')}>
      {phase !== 'resting' && (
        <Column aria-hidden style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor }]}>
          <Column gap={2} style={styles.action}>
            <Icon name={icon} tone="onAction" />
            <Text variant="small" tone="onAction">
              {label}
            </Text>
          </Column>
        </Column>
      )}
      <Slider onPhase={setPhase} />
    </ContentContext>
  );
}

const styles = StyleSheet.create({
  behind: { justifyContent: 'center', alignItems: 'flex-end' },
  action: { width: ACTION_WIDTH, alignItems: 'center' },
});
