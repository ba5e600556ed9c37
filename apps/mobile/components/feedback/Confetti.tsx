import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { DARK } from '@/constants/theme';

const COLORS = [DARK.authorised, DARK.expired, DARK.viewed, DARK.sent];
const PIECES = 21;

function Piece({ index }: { index: number }) {
  const flown = useSharedValue(0);
  useEffect(() => {
    flown.set(
      withDelay((index % 3) * 160, withTiming(1, { duration: 350, easing: Easing.out(Easing.quad) })),
    );
  }, [flown, index]);

  const flight = useAnimatedStyle(() => {
    const angle = (Math.PI * (index + 0.5)) / PIECES;
    const distance = flown.get() * (80 + (index % 4) * 24);
    return {
      opacity: 1 - flown.get() ** 6,
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: -Math.sin(angle) * distance },
        { rotate: `${distance * 3}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: COLORS[index % COLORS.length] }, flight]} />;
}

/** A short burst from behind the toast. Under "reduce motion" it ends at once, unseen. */
export function Confetti() {
  return Array.from({ length: PIECES }, (_, index) => <Piece key={index} index={index} />);
}

const styles = StyleSheet.create({
  piece: {
    position: 'absolute',
    top: 12,
    left: '50%',
    width: 7,
    height: 12,
    borderRadius: 2,
    pointerEvents: 'none',
  },
});
