import type { Focus } from '@sales-proposal/core';
import { clamp, round } from 'es-toolkit';
import { t } from 'i18next';
import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Photo } from '@/components/images/Photo';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LIGHT, RADIUS, RAISED_SHADOW } from '@/constants/theme';
import { useImage } from '@/hooks/images';
import { buzz } from '@/lib/feedback/haptics';

const TALLEST = 220;
const RING = 36;
const NUDGES = [
  ['left', -0.1, 0],
  ['up', 0, -0.1],
  ['down', 0, 0.1],
  ['right', 0.1, 0],
] as const;

interface Props {
  id: string | null;
  focus: Focus;
  onChange: (focus: Focus) => void;
}

/** The whole photo, with a ring on the point that every crop keeps in sight. */
export function FocusPicker({ id, focus, onChange }: Props) {
  const image = useImage(id, 'large');
  const [width, setWidth] = useState(1);
  if (!image) return null;

  const aspectRatio = image.shape.width / image.shape.height;
  const moveTo = (x: number, y: number) =>
    onChange({ x: round(clamp(x, 0, 1), 2), y: round(clamp(y, 0, 1), 2) });
  function tap({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    buzz('select');
    moveTo(locationX / width, (locationY * aspectRatio) / width);
  }

  return (
    <Column gap={6} role="group" aria-label={t('brand.focus')}>
      <Text variant="label">{t('brand.focus')}</Text>
      <View
        role="img"
        accessible
        aria-label={t('brand.focusAt', { x: round(focus.x * 100), y: round(focus.y * 100) })}
        style={[styles.whole, { aspectRatio, maxWidth: TALLEST * aspectRatio }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={tap}
      >
        <Photo id={id} size="large" style={StyleSheet.absoluteFill} />
        <View style={[styles.ring, { left: `${focus.x * 100}%`, top: `${focus.y * 100}%` }]} />
      </View>
      <Text variant="small" centred>
        {t('brand.focusHint')}
      </Text>
      <Row gap={4} style={styles.arrows}>
        {NUDGES.map(([way, x, y]) => (
          <IconButton
            key={way}
            icon={`arrow-${way}`}
            label={t(`brand.${way}Focus`)}
            onPress={() => moveTo(focus.x + x, focus.y + y)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // A tap's location is measured from the view that it lands on, so none may land on a child.
  whole: { width: '100%', alignSelf: 'center', pointerEvents: 'box-only' },
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    margin: -RING / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: LIGHT.card,
    backgroundColor: `${LIGHT.text}55`,
    boxShadow: RAISED_SHADOW,
  },
  arrows: { justifyContent: 'center' },
});
