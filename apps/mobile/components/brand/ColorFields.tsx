import { DEFAULT_BRAND, parseHexColor } from '@sales-proposal/core';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { showMenu } from '@/components/sheets/menu';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { TYPEFACES } from '@/constants/fonts';
import { TOUCH } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { BrandForm } from '@/lib/brand/brand-form';
import { showSheet } from '@/lib/feedback/sheets';
import { suggestColors } from '@/lib/images/pick';
import { logged } from '@/lib/log';
import type { ShownImage } from '@/lib/images/show';
import { BrandPreview } from './BrandPreview';
import { ColorSheet } from './ColorSheet';

const ROLES = ['primaryColor', 'accentColor'] as const;
type Role = (typeof ROLES)[number];

const PAIRS = [
  { name: 'navy', colors: [DEFAULT_BRAND.primaryColor, DEFAULT_BRAND.accentColor] },
  { name: 'wine', colors: ['#7A2E3B', '#E3A83B'] },
  { name: 'forest', colors: ['#1F4D3A', '#C9582C'] },
  { name: 'pink', colors: ['#C2186B', '#2B2D6E'] },
  { name: 'black', colors: ['#161616', '#1FA67A'] },
] as const;

function Swatch({ colors, style, ...props }: TouchableProps & { colors: readonly string[] }) {
  return (
    <Touchable haptic="select" style={[styles.target, style]} {...props}>
      <View style={[styles.swatch, { borderColor: usePalette().border }]}>
        {colors.map((backgroundColor, index) => (
          <Column key={index} grow style={{ backgroundColor }} />
        ))}
      </View>
    </Touchable>
  );
}

function useLogoColors(logo: ShownImage | null) {
  const [found, setFound] = useState<{ logo: ShownImage; colors: string[] }>();
  useEffect(() => {
    // Without suggestions the form still works.
    if (logo)
      suggestColors(logo.uri).then((colors) => setFound({ logo, colors }), logged('Suggesting colours'));
  }, [logo]);
  return found?.logo === logo ? found.colors : [];
}

export function ColorFields({ form, logo }: { form: BrandForm; logo: ShownImage | null }) {
  const { control, setValue } = form;
  const typed = useWatch({ control, name: ROLES });
  const fromLogo = useLogoColors(logo);
  const set = (role: Role, color?: string) =>
    color !== undefined && setValue(role, color, { shouldDirty: true, shouldValidate: true });
  const setPair = (colors: readonly string[]) => ROLES.forEach((role, index) => set(role, colors[index]));

  /** The form follows the picker, so that the preview does. Only Done keeps the change. */
  async function openPicker(role: Role, start: string) {
    const before = form.getValues(role);
    const kept = await showSheet<boolean>({ title: t(`brand.${role}`) }, (close) => (
      <ColorSheet start={start} onChange={(color) => set(role, color)} onDone={() => close(true)}>
        <BrandPreview form={form} logo={logo} />
      </ColorSheet>
    ));
    if (!kept) set(role, before);
  }

  const askRole = (color: string) =>
    showMenu(
      { title: color },
      ROLES.map((role) => ({ label: t(`brand.${role}Use`), onPress: () => set(role, color) })),
    );

  return (
    <Column gap={6}>
      <Row gap={10} style={styles.fields}>
        {ROLES.map((role, index) => {
          const color = parseHexColor(typed[index] ?? '') ?? DEFAULT_BRAND[role];
          return (
            <Column key={role} grow>
              <FormField
                control={control}
                name={role}
                label={t(`brand.${role}`)}
                autoCapitalize="characters"
                autoCorrect={false}
                maxFontSizeMultiplier={1}
                tidy={(text) => parseHexColor(text) ?? text}
                style={styles.hex}
                leading={
                  <Swatch
                    colors={[color]}
                    aria-label={t(`brand.${role}Pick`)}
                    style={styles.inField}
                    onPress={() => openPicker(role, color)}
                  />
                }
              />
            </Column>
          );
        })}
      </Row>
      {fromLogo.length > 0 && (
        <Row gap={0} wrap>
          <Text variant="small" style={styles.caption}>
            {t('brand.fromLogo')}
          </Text>
          {fromLogo.length > 1 && (
            <Swatch
              colors={fromLogo.slice(0, 2)}
              aria-label={t('brand.logoPair')}
              onPress={() => setPair(fromLogo)}
            />
          )}
          {fromLogo.slice(0, 4).map((color) => (
            <Swatch key={color} colors={[color]} aria-label={color} onPress={() => askRole(color)} />
          ))}
        </Row>
      )}
      <Row gap={0} wrap>
        <Text variant="small" style={styles.caption}>
          {t('brand.pairs')}
        </Text>
        {PAIRS.map(({ name, colors }) => (
          <Swatch
            key={name}
            colors={colors}
            aria-label={t(`brand.${name}Pair`)}
            onPress={() => setPair(colors)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  hex: { fontFamily: TYPEFACES.mono, paddingRight: 0 },
  inField: { marginLeft: -11, marginRight: -6 },
  caption: { flexGrow: 1, flexBasis: 60 },
  target: { width: TOUCH, height: TOUCH, padding: 5 },
  swatch: { flex: 1, flexDirection: 'row', borderRadius: 10, borderWidth: 1, overflow: 'hidden' },
});
