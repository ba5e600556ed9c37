import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { PanResponder, StyleSheet } from 'react-native';
import { MOTION_MS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { attempt } from '@/lib/feedback/toasts';
import { Icon, type IconName } from './Icon';
import { Sliding } from './motion';
import { Column } from './Stack';
import { Text } from './Text';

const ACTION_WIDTH = 88;
const SLOP = 12;

type Phase = 'resting' | 'dragging' | 'swiped';

/** Every row of a list has one, and a responder costs next to nothing until it is touched. */
function createSwipe(onPhase: (phase: Phase) => void, onOffset: (offset: number) => void) {
  function release(isSwiped: boolean) {
    onOffset(0);
    if (isSwiped) onPhase('swiped');
    else setTimeout(() => onPhase('resting'), MOTION_MS);
  }
  return PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => dx < -SLOP && Math.abs(dy) < SLOP,
    onPanResponderGrant: () => onPhase('dragging'),
    onPanResponderMove: (_, { dx }) => onOffset(Math.min(0, dx)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: (_, { dx }) => release(dx < SLOP - ACTION_WIDTH),
    onPanResponderTerminate: () => release(false),
  });
}

interface Props {
  icon: IconName;
  label: string;
  onSwipe: () => unknown;
  /** `isSwiping` lets the row ignore the click that ends a swipe made with a mouse. */
  children: (isSwiping: boolean) => ReactNode;
}

/** A row that acts when it is dragged to the left past its label. The action must also have a button somewhere. */
export function SwipeAction({ icon, label, onSwipe, children }: Props) {
  const { action, card } = usePalette();
  const [phase, setPhase] = useState<Phase>('resting');
  const [offset, setOffset] = useState(0);
  const [{ panHandlers }] = useState(() => createSwipe(setPhase, setOffset));
  const act = useEffectEvent(() => attempt(onSwipe).then(() => setPhase('resting')));
  useEffect(() => {
    if (phase === 'swiped') void act();
  }, [phase]);

  return (
    <>
      {phase !== 'resting' && (
        <Column aria-hidden style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: action }]}>
          <Column gap={2} style={styles.action}>
            <Icon name={icon} tone="onAction" />
            <Text variant="small" tone="onAction">
              {label}
            </Text>
          </Column>
        </Column>
      )}
      <Sliding {...panHandlers} offset={offset} style={{ backgroundColor: card }}>
        {children(phase !== 'resting')}
      </Sliding>
    </>
  );
}

const styles = StyleSheet.create({
  behind: { justifyContent: 'center', alignItems: 'flex-end' },
  action: { width: ACTION_WIDTH, alignItems: 'center' },
});
