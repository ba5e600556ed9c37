import { parseHexColor } from '@sales-proposal/core';
import { t } from 'i18next';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { PillButton } from '@/components/ui/PillButton';
import { RADIUS } from '@/constants/theme';

interface Props {
  start: string;
  onChange: (color: string) => void;
  onDone: () => void;
}

/** A picker under its children, which preview the choice. */
export function ColorSheet({ start, onChange, onDone, children }: PropsWithChildren<Props>) {
  const report = ({ hex }: { hex: string }) => onChange(parseHexColor(hex) ?? start);
  return (
    <>
      {children}
      <ColorPicker
        value={start}
        sliderThickness={32}
        thumbSize={32}
        boundedThumb
        onChangeJS={report}
        onCompleteJS={report}
        style={styles.picker}
      >
        <Panel1 accessibilityLabel={t('brand.shade')} style={styles.panel} />
        <HueSlider accessibilityLabel={t('brand.hue')} style={styles.slider} />
      </ColorPicker>
      <PillButton label={t('common.done')} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 16 },
  panel: { height: 170, borderRadius: RADIUS.field },
  slider: { borderRadius: RADIUS.card },
});
